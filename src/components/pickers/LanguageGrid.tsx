import { startTransition, useOptimistic, type ReactNode } from 'react';
import { LANGUAGES, type Language } from '../../domain/preferences/Language';
import { useLocalization } from '../../hooks/useLocalization';
import { useService } from '../../hooks/useService';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { updatePreferences } from '../../services/preferences/preferences';
import { createStylesHook } from '../../theme/createStylesHook';
import { RADIUS } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Touchable } from '../Touchable';

/** Shows the nine languages, and switches the app to the one that is tapped. */
export function LanguageGrid(): ReactNode {
  const { t, language: currentLanguage } = useLocalization();
  const styles = useStyles();
  const savePreferences = useService(updatePreferences);
  // The selection moves at once, and returns if the write fails.
  const [selectedLanguage, setSelectedLanguage] = useOptimistic(currentLanguage);

  function selectLanguage(language: Language): void {
    startTransition(async () => {
      setSelectedLanguage(language);
      await savePreferences({ language });
    });
  }

  return (
    <Card role="radiogroup" aria-label={t('common.language')} style={styles.grid}>
      {LANGUAGES.map((language) => {
        const isSelected = language === selectedLanguage;
        return (
          <Touchable
            key={language}
            role="radio"
            aria-checked={isSelected}
            accessibilityLanguage={language}
            onPress={() => selectLanguage(language)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <AppText
              variant="label"
              numberOfLines={1}
              adjustsFontSizeToFit
              tone={isSelected ? 'primary' : undefined}
            >
              {LANGUAGE_NAMES[language]}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, padding: 12 },
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.input,
    backgroundColor: colors.input,
  },
  selectedOption: { borderColor: colors.brand, backgroundColor: colors.tones.primary.background },
}));
