// The pill in a tab's header that adds an item to its list.
import type { ComponentProps, ReactElement } from 'react';

import { PillButton } from './PillButton';

type HeaderAddButtonProps = Pick<
  ComponentProps<typeof PillButton>,
  'label' | 'accessibilityLabel' | 'onPress'
>;

export function HeaderAddButton(props: HeaderAddButtonProps): ReactElement {
  return <PillButton isCompact mode="tonal" icon="plus" maxFontSizeMultiplier={1.2} {...props} />;
}
