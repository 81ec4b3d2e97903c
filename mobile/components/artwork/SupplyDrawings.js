// Subjects of ProductArtwork, which passes the colours. Each fits x 15-105 and y 6-86.
import { Circle, G, Path, Rect } from 'react-native-svg';

export function CgmDrawing({ accent, body, shade, screen, trace, highlight }) {
  return (
    <G>
      <Rect x={50} y={8} width={44} height={74} rx={10} fill={accent} />
      <Rect x={54} y={13} width={36} height={64} rx={7} fill={screen} />
      <Rect x={54} y={43} width={36} height={19} fill={trace} opacity={0.22} />
      <Path d="M61 25h11" stroke={body} strokeWidth={5} />
      <Path d="M78 25h7m-3-3 3 3-3 3" stroke={trace} strokeWidth={1.8} />
      <Path d="M60 33h16" stroke={shade} strokeWidth={2} opacity={0.6} />
      <Path d="M57 54q5-11 11-3t15-2" stroke={trace} strokeWidth={2.4} />
      <Circle cx={84} cy={48} r={3} fill={highlight} />
      <Circle cx={41} cy={63} r={20} fill={shade} />
      <Circle cx={41} cy={62} r={16} fill={body} />
      <Circle cx={41} cy={62} r={9} stroke={shade} strokeWidth={1.5} />
      <Circle cx={41} cy={62} r={4} fill={accent} />
      <Path d="M30 37a13 13 0 0 1 11-3M26 30a21 21 0 0 1 16-4" stroke={accent} strokeWidth={2.6} />
    </G>
  );
}

export function MeterDrawing({ accent, body, shade, screen, trace, highlight }) {
  return (
    <G>
      <Rect x={42} y={6} width={10} height={22} rx={2} fill={body} stroke={shade} />
      <Rect x={45} y={6} width={4} height={7} rx={1} fill={highlight} />
      <Rect x={24} y={22} width={46} height={62} rx={16} fill={accent} />
      <Rect x={30} y={30} width={34} height={28} rx={7} fill={body} />
      <Path
        d="M43 37h-7v7h7v7h-7M47.5 51h.01M58 37h-6v14h7v-7h-7"
        stroke={screen}
        strokeWidth={2.4}
      />
      <Circle cx={47} cy={70} r={5.5} fill={body} />
      <Path d="m36 67-3 3 3 3M58 67l3 3-3 3" stroke={body} strokeWidth={2} />
      <Rect x={75} y={52} width={23} height={32} rx={5} fill={body} stroke={shade} />
      <Rect x={75} y={62} width={23} height={15} fill={trace} />
      <Path d="M86.5 64c-2 3-4 5-4 7a4 4 0 0 0 8 0c0-2-2-4-4-7Z" fill={body} />
      <Rect x={73} y={47} width={27} height={9} rx={3} fill={accent} />
    </G>
  );
}

export function InjectionDrawing({ accent, body, shade, screen, trace, highlight }) {
  return (
    <G transform="rotate(32 60 48)">
      <Path d="M47 86v9" stroke={accent} strokeWidth={1.4} />
      <Rect x={43} y={78} width={8} height={9} rx={2} fill={highlight} />
      <Rect x={40.5} y={52} width={13} height={28} rx={3} fill={body} stroke={shade} />
      <Rect x={44} y={61} width={6} height={16} rx={2} fill={trace} />
      <Path d="M44 65h3m-3 4h3m-3 4h3" stroke={screen} />
      <Rect x={42} y={8} width={10} height={9} rx={2.5} fill={highlight} />
      <Rect x={39} y={14} width={16} height={42} rx={5} fill={accent} />
      <Path d="M39 22h16" stroke={body} strokeWidth={1.4} strokeLinecap="butt" />
      <Rect x={43} y={27} width={8} height={11} rx={2} fill={body} />
      <Path d="M45.5 32.5h3" stroke={screen} strokeWidth={1.8} />
      <Rect x={69} y={14} width={10} height={9} rx={3} fill={accent} />
      <Rect x={65} y={20} width={18} height={44} rx={7} fill={body} stroke={shade} />
      <Rect x={71} y={31} width={6} height={14} rx={3} fill={accent} />
      <Path d="M65 59h18l-2 14a4 4 0 0 1-4 4h-6a4 4 0 0 1-4-4Z" fill={trace} />
      <Path d="M70 64v5m4-5v7m4-7v5" stroke={body} strokeWidth={1.5} />
    </G>
  );
}

export function PumpDrawing({ accent, body, shade, screen, trace, highlight }) {
  return (
    <G>
      <Path d="M31 32C29 4 60 6 58 19s-18 4-6-5 24 8 38 8" stroke={trace} strokeWidth={2.4} />
      <Circle cx={93} cy={22} r={11} fill={body} stroke={shade} />
      <Path d="M81 21h10" stroke={trace} strokeWidth={2.4} />
      <Circle cx={93} cy={22} r={5} fill={accent} />
      <Rect x={25} y={29} width={12} height={11} rx={3} fill={highlight} />
      <Rect x={18} y={37} width={76} height={46} rx={12} fill={accent} />
      <Rect x={24} y={44} width={44} height={32} rx={6} fill={screen} />
      <Path d="M30 69v-4m6 4v-7m6 7v-7m6 7V59m6 10v-5m7 5v-4" stroke={trace} strokeWidth={3.4} />
      <Path d="M30 51h12" stroke={body} strokeWidth={3} />
      <Rect x={55} y={49} width={8} height={4} rx={1} fill={highlight} />
      <Circle cx={80.5} cy={60} r={4.5} fill={body} />
      <Path d="m77 50 3.5-3.5L84 50M77 70l3.5 3.5L84 70" stroke={body} strokeWidth={2.2} />
    </G>
  );
}

export function GeneTestDrawing({ accent, body, shade, trace, highlight }) {
  return (
    <G>
      <Path
        d="M30 14h24M34 21h16M33 39h18M29 46h26M33 53h18M34 71h16M30 78h24"
        stroke={highlight}
        strokeWidth={3}
      />
      <Path d="M56 10c0 22-28 18-28 36s28 14 28 36" stroke={trace} strokeWidth={5} />
      <Path d="M28 10c0 22 28 18 28 36S28 60 28 82" stroke={accent} strokeWidth={5} />
      <G transform="rotate(10 82 52)">
        <Path d="M72 28h20v45a10 10 0 0 1-20 0Z" fill={body} stroke={shade} />
        <Path d="M75 55q4-3 7 0t7 0v18a7 7 0 0 1-14 0Z" fill={trace} />
        <Path d="M76 38h7m-7 5h4m-4 5h7" stroke={shade} strokeWidth={1.8} />
        <Circle cx={80} cy={70} r={2} fill={body} />
        <Circle cx={85} cy={63} r={1.4} fill={body} />
        <Rect x={69} y={19} width={26} height={12} rx={4} fill={accent} />
      </G>
    </G>
  );
}
