import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { Row } from './Layout';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';

const MAX_QUERY_LENGTH = 100;

type Props = {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  /** Uses the card colour, for the green header. */
  isRaised?: boolean;
  trailing?: ReactNode;
};

export function SearchField({
  placeholder,
  value,
  onChangeText,
  autoFocus,
  isRaised,
  trailing,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={[styles.frame, isRaised && styles.raised]}>
      <Icon name="search-outline" />
      <Input
        role="searchbox"
        aria-label={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('clear')}
          variant="muted"
          size={30}
          onPress={() => onChangeText('')}
        />
      )}
      {trailing}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    gap: 0,
    minHeight: 46,
    paddingLeft: 14,
    paddingRight: 2,
    borderRadius: radii.field,
    backgroundColor: colors.track,
  },
  raised: { backgroundColor: colors.card },
  input: { flex: 1, paddingHorizontal: spacing.sm },
}));
