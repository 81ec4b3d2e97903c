import { useImperativeHandle } from 'react';
import { Image } from 'react-native';

const MEAL_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600" viewBox="0 0 300 400">
  <rect width="300" height="400" fill="#6E5643"/>
  <path d="M0 70h300M0 160h300M0 250h300M0 340h300" stroke="#624B3A" stroke-width="2"/>
  <circle cx="152" cy="205" r="88" fill="#54402F"/>
  <circle cx="150" cy="200" r="88" fill="#EEEAE1"/>
  <circle cx="150" cy="200" r="73" fill="#DDD8CC"/>
  <circle cx="122" cy="190" r="37" fill="#FFFDF6"/>
  <path d="M104 178l6-3M122 168l6 3M138 186l4 5M116 192l6 2M102 200l3 5M124 210l6-3"
    stroke="#E6E0CF" stroke-width="3" stroke-linecap="round"/>
  <path d="M170 160v32M185 166v32M200 174v30" stroke="#C07F3E" stroke-width="13" stroke-linecap="round"/>
  <path d="M152 242h0M170 228h0M175 246h0M190 226h0" stroke="#4C8B3D" stroke-width="24" stroke-linecap="round"/>
</svg>`;
const MEAL_PHOTO = { uri: `data:image/svg+xml;base64,${btoa(MEAL_SVG)}` };

function Viewfinder({ ref, isTorchOn, onReady, style }) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => MEAL_PHOTO }));
  const torchStyle = isTorchOn && { filter: 'brightness(1.05)' };
  return <Image source={MEAL_PHOTO} onLoad={onReady} style={[style, torchStyle]} />;
}

async function hasPermission() {
  return !window.isCameraDenied;
}

/** Always sees a drawn meal. Setting `window.isCameraDenied` to true denies its permission. */
export const camera = { Viewfinder, hasPermission, requestPermission: hasPermission };
