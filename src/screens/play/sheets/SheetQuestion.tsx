// The heading of a sheet that asks a question, with a line of explanation.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';

interface SheetQuestionProps {
  question: string;
  detail: string;
}

export function SheetQuestion({ question, detail }: SheetQuestionProps): ReactElement {
  return (
    <View>
      <AppText variant="headlineMedium" role="heading">
        {question}
      </AppText>
      <AppText color="onSurfaceVariant">{detail}</AppText>
    </View>
  );
}
