// Subjects of ProductArtwork, which passes the colours. Each fits x 15-105 and y 6-86.
import { Circle, G, Path, Rect } from 'react-native-svg';

export function VideoDrawing({ accent, body, shade, screen, trace, highlight }) {
  return (
    <G>
      <Rect x={30} y={14} width={60} height={20} rx={7} fill={accent} opacity={0.25} />
      <Rect x={24} y={20} width={72} height={20} rx={8} fill={accent} opacity={0.45} />
      <Rect x={18} y={26} width={84} height={56} rx={10} fill={accent} />
      <Rect x={22} y={30} width={76} height={48} rx={7} fill={screen} />
      <Circle cx={60} cy={49} r={13} fill={body} />
      <Path d="M56.5 43.5v11l9-5.5Z" fill={screen} stroke={screen} strokeWidth={2} />
      <Path d="M30 70h60" stroke={shade} strokeWidth={2.6} opacity={0.4} />
      <Path d="M30 70h22" stroke={trace} strokeWidth={2.6} />
      <Circle cx={52} cy={70} r={3.4} fill={highlight} />
    </G>
  );
}

export function ServiceDrawing({ accent, body, shade, trace, highlight }) {
  return (
    <G>
      <Rect x={22} y={14} width={54} height={69} rx={8} fill={accent} />
      <Rect x={27} y={20} width={44} height={58} rx={4} fill={body} />
      <Rect x={38} y={9} width={22} height={13} rx={5} fill={highlight} />
      <Rect x={31} y={40} width={36} height={14} rx={2} fill={trace} opacity={0.3} />
      <Path d="M32 46q4-24 8-4t8 5 8-1 10 0" stroke={accent} strokeWidth={2.4} />
      <Path d="M33 64h22M33 71h15" stroke={shade} strokeWidth={3} />
      <Path
        d="M71 49h22a9 9 0 0 1 9 9v9a9 9 0 0 1-7 9v8l-9-8H71a9 9 0 0 1-9-9v-9a9 9 0 0 1 9-9Z"
        fill={trace}
        stroke={body}
        strokeWidth={2}
      />
      <Path d="M82 56.5v12m-6-6h12" stroke={body} strokeWidth={4} />
    </G>
  );
}

export function InsuranceDrawing({ accent, body, screen, highlight }) {
  return (
    <G>
      <Path
        d="M60 8q14 10 31 11v25c0 20-13 33-31 41-18-8-31-21-31-41V19q17-1 31-11Z"
        fill={accent}
      />
      <Path d="M60 8q14 10 31 11v25c0 20-13 33-31 41Z" fill={screen} opacity={0.18} />
      <Path
        d="M60 16q11 7 24 9v19c0 16-10 26-24 33-14-7-24-17-24-33V25q13-2 24-9Z"
        stroke={body}
        strokeWidth={1.5}
        opacity={0.55}
      />
      <Path d="M60 61c-22-14-12-32 0-21 12-11 22 7 0 21Z" fill={body} />
      <Circle cx={87} cy={68} r={11} fill={highlight} stroke={body} strokeWidth={2} />
      <Path d="m82 68 3.5 3.5L92 65" stroke={screen} strokeWidth={2.6} />
    </G>
  );
}

export function BookDrawing({ accent, body, shade, trace, highlight }) {
  return (
    <G>
      <Path
        d="M21 27h78a5 5 0 0 1 5 5v43a5 5 0 0 1-5 5H68q-8 6-16 0H21a5 5 0 0 1-5-5V32a5 5 0 0 1 5-5Z"
        fill={accent}
      />
      <Path
        d="M60 27q-16-12-38-7v51q22-4 38 6 16-10 38-6V20q-22-5-38 7ZM60 27v50"
        fill={body}
        stroke={shade}
        strokeWidth={1.3}
      />
      <Path d="M41 29c-4 6-9 11-9 16a9 9 0 0 0 18 0c0-5-5-10-9-16Z" fill={trace} />
      <Path d="M36.5 45a4.5 4.5 0 0 0 3.5 4.5" stroke={body} strokeWidth={1.8} />
      <Path
        d="M30 61q12-1 22 3M68 45q10-4 22-3M68 54q10-4 22-3M68 63q7-3 14-3"
        stroke={shade}
        strokeWidth={2.8}
      />
      <Path d="m79 18 10-1v19l-5-4-5 5Z" fill={highlight} />
    </G>
  );
}
