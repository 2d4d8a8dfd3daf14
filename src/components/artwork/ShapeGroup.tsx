// Draws a list of ink-outlined SVG paths, the building block of all card and face artwork.
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { artworkColors } from '@/theme/artworkColors';

export interface Shape {
  path: string;
  /** Omitted for a line. */
  fill?: string;
  /** Defaults to ink; 'none' removes the outline. */
  stroke?: string;
  strokeWidth?: number;
}

interface ShapeGroupProps {
  shapes: readonly Shape[];
  strokeWidth: number;
  transform?: string;
}

export function createCirclePath(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

export function ShapeGroup({ shapes, strokeWidth, transform }: ShapeGroupProps): ReactElement {
  return (
    <G transform={transform} strokeLinecap="round" strokeLinejoin="round">
      {shapes.map((shape, index) => (
        <Path
          key={index}
          d={shape.path}
          fill={shape.fill ?? 'none'}
          stroke={shape.stroke ?? artworkColors.ink}
          strokeWidth={shape.strokeWidth ?? strokeWidth}
        />
      ))}
    </G>
  );
}
