import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ImportProgressCard } from '../../components/import-progress-card';
import { useUpdatePreferences } from '../../hooks/use-preference';
import { useServices } from '../../hooks/use-services';
import { useTranslationImport } from '../../hooks/use-translation-import';
import { LANDSCAPE_PALETTES } from '../../lib/landscape';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card';
import { LandscapeBackground } from '../../ui/landscape-background';
import { RadioRow } from '../../ui/radio-row';
import { Section } from '../../ui/section';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { radii, sizes, spacing } from '../../ui/tokens';

/** Below this window height the illustration shrinks, so that Continue stays in view. */
const SHORT_WINDOW_HEIGHT = 760;

export function OnboardingScreen(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const hillHeight = isShort ? 40 : 118;
  const isFocused = useIsFocused();

  return (
    <ScrollView
      bounces={false}
      style={{ backgroundColor: LANDSCAPE_PALETTES.morning.hills[2] }}
      contentContainerStyle={styles.content}
    >
      {isFocused && <StatusBar style="light" />}
      <View
        style={[styles.hero, { paddingTop: insets.top + spacing.xxxl, paddingBottom: hillHeight * 1.35 }]}
      >
        <LandscapeBackground period="morning" hillHeight={hillHeight} />
        <Column gap="sm" style={[styles.column, styles.headline]}>
          <Text variant={isShort ? 'heading' : 'display'} color="onIllustration" role="heading">
            A quiet place{isShort ? ' ' : '\n'}for each day.
          </Text>
          <Text color="onIllustration">No account. Everything stays on this phone.</Text>
        </Column>
      </View>
      <View
        style={[
          styles.panel,
          { backgroundColor: colors.background, paddingBottom: insets.bottom + spacing.sm },
        ]}
      >
        <TranslationChoice />
      </View>
    </ScrollView>
  );
}

function TranslationChoice(): ReactNode {
  const translations = useServices().bibleSource.listTranslations();
  const updatePreferences = useUpdatePreferences();
  const finishOnboarding = (): void => updatePreferences({ isOnboarded: true });
  const { progress, hasFailed, startImport } = useTranslationImport(finishOnboarding);
  const [selectedId, setSelectedId] = useState(translations[0].id);

  return (
    <Column gap="md" style={styles.column}>
      <Section title="Choose your Bible" detail="You can change it later">
        <CardList role="radiogroup" aria-label="Translation">
          {translations.map(({ id, name, description }) => (
            <RadioRow
              key={id}
              title={name}
              subtitle={description}
              isSelected={id === (progress?.translationId ?? selectedId)}
              disabled={progress !== null}
              onPress={() => setSelectedId(id)}
            />
          ))}
        </CardList>
      </Section>
      <Text variant="caption" color="textSecondary" align="center">
        Export your data in Settings to keep a copy or move it to a new phone.
      </Text>
      {progress ? (
        <ImportProgressCard progress={progress} />
      ) : (
        <Column gap="xs">
          <Button label={hasFailed ? 'Try again' : 'Continue'} onPress={() => startImport(selectedId)} />
          <Row wrap justify="space-around">
            <Button
              size="small"
              variant="text"
              label="Restore from a backup"
              onPress={() => router.push('/restore')}
            />
            <Button size="small" variant="text" label="Skip" onPress={finishOnboarding} />
          </Row>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hero: { flexGrow: 1 },
  headline: { paddingHorizontal: sizes.readerMargin },
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: sizes.screenMargin,
  },
  panel: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, paddingTop: spacing.md },
});
