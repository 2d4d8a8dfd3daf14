// The paged reader of a Learn document, with contents, progress and, for the rules, search.
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';

import { DetailScaffold, ScreenFooter } from '@/components/common/DetailScaffold';
import { IconAction } from '@/components/common/IconAction';
import type { DocumentPosition } from '@/domain/learnDocument';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { useIsShortWindow } from '@/hooks/useWindowShape';
import type { ScreenProps } from '@/navigation/routes';
import { useSettings } from '@/stores/settingsStore';
import { spacing } from '@/theme';

import { clampPageIndex, useDocumentPages } from './learnDocuments';
import { ContentsSheet } from './reader/ContentsSheet';
import { PageButtons } from './reader/PageButtons';
import { PageProgress } from './reader/PageProgress';
import { ReaderPage } from './reader/ReaderPage';
import { SearchablePage } from './reader/SearchablePage';

export function ReaderScreen({ route, navigation }: ScreenProps<'Reader'>): ReactElement {
  const { documentId, pageIndex: requestedPageIndex } = route.params;
  const isGuide = documentId === 'guide';
  const { t } = useTranslation();
  const pages = useDocumentPages(documentId);
  const updateSettings = useUpdateSettings();
  const isShortWindow = useIsShortWindow();
  const [isContentsOpen, setIsContentsOpen] = useState(false);
  const [query, setQuery] = useState('');
  // `openCount` remounts the page, so that opening the current position again scrolls to it.
  const [{ pageIndex, sectionIndex, openCount }, setPosition] = useState(() => {
    const savedPageIndex = isGuide ? useSettings.getState().guidePageIndex : 0;
    const initialPageIndex = clampPageIndex(requestedPageIndex ?? savedPageIndex, pages);
    return { pageIndex: initialPageIndex, sectionIndex: 0, openCount: 0 };
  });
  const page = pages[pageIndex];

  function openPosition(position: DocumentPosition): void {
    setPosition({ ...position, openCount: openCount + 1 });
    setIsContentsOpen(false);
    setQuery('');
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(pages[position.pageIndex]?.title ?? '');
    if (isGuide) updateSettings({ guidePageIndex: position.pageIndex });
  }

  function openContents(): void {
    Keyboard.dismiss();
    setIsContentsOpen(true);
  }

  const pageButtons = (
    <PageButtons
      pageIndex={pageIndex}
      pageCount={pages.length}
      onOpenPage={(index) => openPosition({ pageIndex: index, sectionIndex: 0 })}
      onFinish={navigation.goBack}
    />
  );
  const pageView = page && (
    <>
      <View style={styles.progress}>
        <PageProgress pageIndex={pageIndex} pageCount={pages.length} />
      </View>
      <ReaderPage
        key={openCount}
        page={page}
        targetSectionIndex={sectionIndex}
        caption={t(isGuide ? 'learn.reader.step' : 'learn.reader.page', {
          number: pageIndex + 1,
          total: pages.length,
        })}
        footer={isShortWindow && pageButtons}
      />
      {!isShortWindow && <ScreenFooter>{pageButtons}</ScreenFooter>}
    </>
  );

  return (
    <DetailScaffold
      title={t(`learn.documents.${documentId}`)}
      actions={
        <IconAction
          icon="format-list-bulleted"
          label={t('learn.reader.contents')}
          onPress={openContents}
        />
      }
    >
      {documentId === 'rules' ? (
        <SearchablePage pages={pages} query={query} onChangeQuery={setQuery} onOpen={openPosition}>
          {pageView}
        </SearchablePage>
      ) : (
        pageView
      )}
      <ContentsSheet
        isOpen={isContentsOpen}
        pages={pages}
        currentPageIndex={pageIndex}
        onOpen={openPosition}
        onDismiss={() => setIsContentsOpen(false)}
      />
    </DetailScaffold>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
