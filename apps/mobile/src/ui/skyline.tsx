import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';
import { useAppTheme } from './theme';

const DAY_PALETTE = {
  sky: '#DCF1E8',
  sun: '#FFD98A',
  near: '#0B5D4B',
  middle: '#2F8A70',
  far: '#9CCFBB',
  tree: '#63B493',
  ground: '#B2E3CA',
  lamp: '#FFE9A8',
};
const NIGHT_PALETTE: typeof DAY_PALETTE = {
  sky: '#0B201A',
  sun: '#F3EBCB',
  near: '#1C5C4A',
  middle: '#17493C',
  far: '#13362D',
  tree: '#267059',
  ground: '#1D5041',
  lamp: '#FFD98A',
};

const GROUND_Y = 300;
const WINDOW_PITCH = { x: 16, y: 21 };
const TOWERS = [
  { x: -8, y: 166, columnCount: 2, depth: 'far' },
  { x: 272, y: 150, columnCount: 4, depth: 'far' },
  { x: 44, y: 104, columnCount: 5, depth: 'middle' },
  { x: 354, y: 192, columnCount: 3, depth: 'middle' },
  { x: 148, y: 70, columnCount: 6, depth: 'near' },
] as const;

function Tower({
  tower,
  palette,
}: {
  tower: (typeof TOWERS)[number];
  palette: typeof DAY_PALETTE;
}): ReactElement {
  const { x, y, columnCount, depth } = tower;
  const windowCount = columnCount * Math.floor((GROUND_Y - y - 16) / WINDOW_PITCH.y);
  return (
    <G>
      <Rect
        x={x}
        y={y}
        width={columnCount * WINDOW_PITCH.x + 12}
        height={GROUND_Y - y}
        rx={5}
        fill={palette[depth]}
      />
      {Array.from({ length: windowCount }, (_, index) => {
        const isLit = (index * index + index + y) % 11 < 2;
        return (
          <Rect
            key={index}
            x={x + 10 + (index % columnCount) * WINDOW_PITCH.x}
            y={y + 13 + Math.floor(index / columnCount) * WINDOW_PITCH.y}
            width={8}
            height={10}
            rx={1.5}
            fill={palette.lamp}
            opacity={isLit ? 1 : 0.22}
          />
        );
      })}
    </G>
  );
}

/** An illustration of a compound that fills its parent: by day in the light theme, else by night. */
export function Skyline(): ReactElement {
  const palette = useAppTheme().dark ? NIGHT_PALETTE : DAY_PALETTE;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 390 330"
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect width={390} height={330} fill={palette.sky} />
      <Circle cx={330} cy={128} r={34} fill={palette.sun} />
      {TOWERS.map((tower) => (
        <Tower key={tower.x} tower={tower} palette={palette} />
      ))}
      <G fill={palette.tree}>
        <Circle cx={28} cy={282} r={26} />
        <Circle cx={140} cy={284} r={20} />
        <Circle cx={264} cy={280} r={28} />
        <Circle cx={346} cy={286} r={19} />
      </G>
      <Path d="M0 294 Q130 284 250 291 T390 289 V330 H0 Z" fill={palette.ground} />
    </Svg>
  );
}
