import type { ReactNode } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

export const LABEL_COLOR = '#FFFDF7';

interface PackShape {
  /** Draws the pack in a 64 × 64 view box. */
  renderBody: (palette: { fill: string; shade: string }) => ReactNode;
  /** The centre of the initials' baseline. */
  textX: number;
  textY: number;
}

export const PACK_SHAPES = {
  sack: {
    textX: 32,
    textY: 38.4,
    renderBody: ({ fill, shade }) => (
      <>
        <Path d="M13 12H51C54 26 56 44 54 57Q53.5 62 48 62H16Q10.5 62 10 57C8 44 10 26 13 12Z" fill={fill} />
        <Path d="M9 4Q32 8 55 4L51 14Q32 16 13 14Z" fill={shade} />
        <Path d="M16 9.8Q32 12 48 9.8" stroke={LABEL_COLOR} strokeWidth="1.1" strokeDasharray="2.5 2.2" fill="none" />
        <Path d="M9.6 53H54.4L54.2 55.5H9.8Z" fill={shade} opacity=".35" />
        <Circle cx="32" cy="34" r="14" fill={LABEL_COLOR} />
      </>
    ),
  },
  pouch: {
    textX: 32,
    textY: 40,
    renderBody: ({ fill, shade }) => (
      <>
        <Path d="M14 10H50C48 24 49 44 52 57Q53 62 47 62H17Q11 62 12 57C15 44 16 24 14 10Z" fill={fill} />
        <Rect x="13" y="5" width="38" height="7" rx="1.5" fill={shade} />
        <Path d="M12 57Q32 52 52 57Q53 62 47 62H17Q11 62 12 57Z" fill={shade} opacity=".35" />
        <Path d="M20 48V31a12 12 0 0 1 24 0V48Z" fill={LABEL_COLOR} />
      </>
    ),
  },
  bottle: {
    textX: 32,
    textY: 45.5,
    renderBody: ({ fill, shade }) => (
      <>
        <Path
          d="M27.5 8H36.5V11C36.5 16 47 17 47 27V57Q47 62 42 62H22Q17 62 17 57V27C17 17 27.5 16 27.5 11Z"
          fill={fill}
        />
        <Rect x="26" y="2" width="12" height="7" rx="1.8" fill={shade} />
        <Path d="M17 31H47V52H17Z" fill={LABEL_COLOR} />
        <Path d="M17 51H47V54H17Z" fill={shade} />
        <Path
          d="M22 26Q22.5 22 26 20"
          stroke={LABEL_COLOR}
          strokeWidth="1.8"
          strokeLinecap="round"
          fill="none"
          opacity=".7"
        />
      </>
    ),
  },
  box: {
    textX: 28,
    textY: 38.4,
    renderBody: ({ fill, shade }) => (
      <>
        <Path d="M11 15L19 8H53V55L45 62H13Q11 62 11 60Z" fill={fill} />
        <Path d="M45 15L53 8V55L45 62Z" fill={shade} />
        <Path d="M11 15L19 8H53L45 15Z" fill={shade} opacity=".4" />
        <Rect x="15" y="23" width="26" height="22" rx="4" fill={LABEL_COLOR} />
        <Path d="M20 52H36" stroke={LABEL_COLOR} strokeWidth="2" strokeLinecap="round" opacity=".8" />
      </>
    ),
  },
  loose: {
    textX: 32,
    textY: 53.5,
    renderBody: ({ fill, shade }) => (
      <>
        <Path d="M20 27L9 13" stroke={shade} strokeWidth="4.5" strokeLinecap="round" />
        <Path d="M7 38C15 30 23 14 32 14S49 30 57 38Z" fill={fill} />
        <Ellipse cx="31" cy="20" rx="1.7" ry="1.2" fill={LABEL_COLOR} opacity=".85" />
        <Ellipse cx="26" cy="26" rx="1.7" ry="1.2" fill={LABEL_COLOR} opacity=".85" />
        <Ellipse cx="36" cy="25" rx="1.7" ry="1.2" fill={LABEL_COLOR} opacity=".85" />
        <Ellipse cx="20" cy="32" rx="1.7" ry="1.2" fill={LABEL_COLOR} opacity=".85" />
        <Ellipse cx="31" cy="31" rx="1.7" ry="1.2" fill={LABEL_COLOR} opacity=".85" />
        <Ellipse cx="42" cy="32" rx="1.7" ry="1.2" fill={LABEL_COLOR} opacity=".85" />
        <Path d="M5 39H59C58 51 52 58 44 60V62H20V60C12 58 6 51 5 39Z" fill={shade} />
        <Rect x="2" y="36" width="60" height="4" rx="2" fill={shade} />
      </>
    ),
  },
  circle: {
    textX: 32,
    textY: 36.4,
    renderBody: ({ fill }) => (
      <>
        <Circle cx="32" cy="32" r="24" fill={fill} />
        <Circle cx="32" cy="32" r="15" fill={LABEL_COLOR} />
      </>
    ),
  },
} satisfies Record<string, PackShape>;
