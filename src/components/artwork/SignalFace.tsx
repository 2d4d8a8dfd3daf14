// A player in a txapela making one signal. It is decorative: the parent describes the gesture.
import { memo, type ReactElement } from 'react';
import Svg, { G } from 'react-native-svg';

import type { Gesture } from '@/domain/illustrations';

import { backdropShapes, cheekShapes, getExpression, headShapes } from './faceShapes';
import { ShapeGroup } from './ShapeGroup';

interface SignalFaceProps {
  gesture: Gesture;
  size: number;
}

const outlineWidth = 1.8;

export const SignalFace = memo(function SignalFace({
  gesture,
  size,
}: SignalFaceProps): ReactElement {
  const { shoulders, eyebrows, eyes, nose, mouth, motionMarks, headTransform, featureTransform } =
    getExpression(gesture);
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 120 120">
      <ShapeGroup shapes={[...backdropShapes, ...shoulders]} strokeWidth={outlineWidth} />
      <G transform={headTransform}>
        <ShapeGroup shapes={headShapes} strokeWidth={outlineWidth} />
        <ShapeGroup
          shapes={[...cheekShapes, ...eyebrows, ...eyes, ...nose, ...mouth]}
          strokeWidth={outlineWidth}
          transform={featureTransform}
        />
      </G>
      <ShapeGroup shapes={motionMarks} strokeWidth={outlineWidth} />
    </Svg>
  );
});
