// Renders one block of a Learn document: Markdown or an illustration.
import { memo, type ReactElement } from 'react';

import type { DocumentBlock } from '@/domain/learnDocument';

import { CallsIllustration } from '../illustrations/CallsIllustration';
import { CardsIllustration } from '../illustrations/CardsIllustration';
import { HandsIllustration } from '../illustrations/HandsIllustration';
import { KeysIllustration } from '../illustrations/KeysIllustration';
import { SeatsIllustration } from '../illustrations/SeatsIllustration';
import { SignalGrid } from '../illustrations/SignalGrid';
import { StonesIllustration } from '../illustrations/StonesIllustration';
import { MarkdownText } from './MarkdownText';

interface DocumentBlockViewProps {
  block: DocumentBlock;
}

export const DocumentBlockView = memo(function DocumentBlockView({
  block,
}: DocumentBlockViewProps): ReactElement {
  switch (block.kind) {
    case 'markdown':
      return <MarkdownText text={block.text} />;
    case 'cards':
      return <CardsIllustration {...block} />;
    case 'hands':
      return <HandsIllustration {...block} />;
    case 'signals':
      return <SignalGrid {...block} />;
    case 'calls':
      return <CallsIllustration {...block} />;
    case 'seats':
      return <SeatsIllustration {...block} />;
    case 'stones':
      return <StonesIllustration {...block} />;
    case 'keys':
      return <KeysIllustration {...block} />;
  }
});
