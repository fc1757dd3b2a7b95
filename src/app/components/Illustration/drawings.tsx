import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { SwatchName } from '../../styles/palette';

type DrawingColors = {
  shape: string;
  line: string;
  faintLine: string;
  getFill: (name: SwatchName) => string;
};

/** Each drawing fills a 120 × 100 view box. */
export const drawings = {
  calendar: ({ shape, line, getFill }) => (
    <G>
      <Rect x={16} y={14} width={88} height={76} rx={12} fill={shape} />
      <Path d="M39 9v12M81 9v12" stroke={line} strokeWidth={6} />
      <Rect x={28} y={36} width={18} height={26} rx={5} fill={getFill('teal')} />
      <Rect x={74} y={36} width={18} height={18} rx={5} fill={getFill('yellow')} />
      <Rect x={51} y={48} width={18} height={30} rx={5} stroke={line} strokeWidth={1.5} strokeDasharray="3 4" />
    </G>
  ),
  news: ({ shape, line, faintLine, getFill }) => (
    <G>
      <Rect x={16} y={12} width={88} height={78} rx={12} fill={shape} />
      <Rect x={28} y={25} width={32} height={28} rx={5} fill={getFill('blue')} />
      <Circle cx={51} cy={34} r={4} fill={getFill('yellow')} />
      <Path d="M70 31h20" stroke={line} strokeWidth={6} />
      <Path d="M69 45h14M30 65h60M30 76h38" stroke={faintLine} strokeWidth={4} />
    </G>
  ),
  groups: ({ shape, line, getFill }) => (
    <G>
      <Rect x={8} y={16} width={104} height={72} rx={14} fill={shape} />
      <Circle cx={31} cy={47} r={8} fill={getFill('orange')} />
      <Path d="M18 74a13 13 0 0 1 26 0z" fill={getFill('orange')} />
      <Circle cx={89} cy={47} r={8} stroke={line} strokeWidth={1.5} strokeDasharray="3 4" />
      <Path d="M76 74a13 13 0 0 1 26 0z" stroke={line} strokeWidth={1.5} strokeDasharray="3 4" />
      <Circle cx={60} cy={39} r={11} fill={getFill('teal')} />
      <Path d="M41 74a19 19 0 0 1 38 0z" fill={getFill('teal')} />
    </G>
  ),
  chat: ({ shape, line, faintLine, getFill }) => (
    <G>
      <Path d="M24 10h46a14 14 0 0 1 14 14v18a14 14 0 0 1-14 14H10V24a14 14 0 0 1 14-14z" fill={shape} />
      <Path d="M26 27h42M26 39h24" stroke={faintLine} strokeWidth={4} />
      <Path d="M62 48h34a14 14 0 0 1 14 14v26H62a14 14 0 0 1-14-14V62a14 14 0 0 1 14-14z" fill={getFill('teal')} />
      <Path d="M66 68h.1M79 68h.1M92 68h.1" stroke={line} strokeWidth={7} />
    </G>
  ),
  search: ({ shape, line, faintLine, getFill }) => (
    <G>
      <Rect x={18} y={10} width={68} height={78} rx={12} fill={shape} />
      <Path d="M32 28h38M32 41h18M32 54h12" stroke={faintLine} strokeWidth={4} />
      <Circle cx={76} cy={58} r={18} fill={getFill('teal')} stroke={line} strokeWidth={5} />
      <Path d="M90 72l13 13" stroke={line} strokeWidth={7} />
    </G>
  ),
  bell: ({ shape, line, getFill }) => (
    <G>
      <Circle cx={60} cy={50} r={42} fill={shape} />
      <Path d="M60 23v6M54 72a6 6 0 0 0 12 0" stroke={line} strokeWidth={5} />
      <Path d="M42 46a18 18 0 0 1 36 0v11l6 9a3 3 0 0 1-3 5H39a3 3 0 0 1-3-5l6-9z" fill={getFill('yellow')} />
      <Circle cx={90} cy={24} r={12} fill={getFill('teal')} />
      <Path d="M85 24l4 4 6-8" stroke={line} strokeWidth={2.5} />
    </G>
  ),
  lock: ({ shape, line, getFill }) => (
    <G>
      <Circle cx={60} cy={50} r={42} fill={shape} />
      <Path d="M48 46v-8a12 12 0 0 1 24 0v8" stroke={line} strokeWidth={6} />
      <Rect x={38} y={44} width={44} height={33} rx={8} fill={getFill('yellow')} />
      <Path d="M60 57v7" stroke={line} strokeWidth={5} />
    </G>
  ),
  error: ({ shape, line, getFill }) => (
    <G>
      <Path d="M32 76a22 22 0 0 1-2-44 30 30 0 0 1 57-3 24 24 0 0 1 1 47z" fill={shape} />
      <Circle cx={60} cy={68} r={21} fill={getFill('red')} />
      <Path d="M60 58v11M60 78v.1" stroke={line} strokeWidth={5} />
    </G>
  ),
} satisfies Record<string, (colors: DrawingColors) => ReactElement>;
