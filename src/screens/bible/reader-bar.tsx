import { router } from 'expo-router';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';

import { ChapterGrid } from './chapter-grid';
import { ReaderOptionsSheet } from './reader-options-sheet';
import { TranslationButton } from './translation-button';
import { goBack } from '../../components/navigation';
import { type ChapterRef, getBook, getChapterLabel } from '../../core/bible/books';
import type { Translation } from '../../core/bible/translation-repository';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Sheet } from '../../ui/sheet';
import { TopBar } from '../../ui/top-bar';

interface ReaderBarProps {
  chapter: ChapterRef;
  translation: Translation;
  isPushed: boolean;
  onOpenChapter: (chapter: ChapterRef) => void;
}

export function ReaderBar({ chapter, translation, isPushed, onOpenChapter }: ReaderBarProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<'chapters' | 'options' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <TopBar
        actions={
          <>
            {!isPushed && (
              <IconButton icon={Search} label="Search" onPress={() => router.push('/search?scope=bible')} />
            )}
            <IconButton icon={ALargeSmall} label="Reader options" onPress={() => setOpenSheet('options')} />
          </>
        }
      >
        {isPushed && <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />}
        <Button
          size="small"
          variant="muted"
          label={getChapterLabel(chapter)}
          accessibilityHint="Choose a chapter"
          trailingIcon={ChevronDown}
          onPress={() => setOpenSheet('chapters')}
          style={{ flexShrink: 1 }}
        />
        <TranslationButton translation={translation} />
      </TopBar>
      {openSheet === 'options' && <ReaderOptionsSheet translationId={translation.id} onClose={closeSheet} />}
      {openSheet === 'chapters' && (
        <Sheet title={getBook(chapter.book).name} onClose={closeSheet}>
          {!isPushed && (
            <Button
              size="small"
              variant="muted"
              icon={ChevronLeft}
              label="All books"
              style={{ alignSelf: 'flex-start' }}
              onPress={() => {
                closeSheet();
                router.dismissTo('/bible');
              }}
            />
          )}
          <ChapterGrid
            book={chapter.book}
            currentChapter={chapter.chapter}
            onSelect={(selectedChapter) => {
              closeSheet();
              onOpenChapter(selectedChapter);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
