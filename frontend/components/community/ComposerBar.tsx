import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useDiscardGuard } from '../../hooks/shared/useDiscardGuard';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { FieldError } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { Row } from '../ui/Layout';

const LINE_HEIGHT = 22;
const MAX_VISIBLE_LINES = 5;

type Props = {
  placeholder: string;
  value: string;
  maxLength: number;
  canSend: boolean;
  hasAttachment?: boolean;
  leading?: ReactNode;
  onChangeText: (text: string) => void;
  onSend: () => void;
};

/** The text field and send button below a conversation. */
export function ComposerBar({
  canSend,
  maxLength,
  hasAttachment,
  leading,
  onSend,
  ...inputProps
}: Props): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const hasContent = hasAttachment || inputProps.value.trim() !== '';
  // The input's own `maxLength` would cut pasted text without a message.
  const isTooLong = inputProps.value.trim().length > maxLength;
  useDiscardGuard(hasContent);
  return (
    <>
      {isTooLong && (
        <FieldError message={t('common:validation.maxLength', { max: formatNumber(maxLength) })} />
      )}
      <Row gap="sm" style={styles.bar}>
        {leading}
        <Input
          aria-label={inputProps.placeholder}
          multiline
          numberOfLines={inputProps.value === '' ? 1 : undefined}
          style={styles.input}
          {...inputProps}
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          size={42}
          label={t('post.send')}
          isDisabled={!canSend || !hasContent || isTooLong}
          onPress={onSend}
        />
      </Row>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    maxHeight: MIN_TOUCH_SIZE + (MAX_VISIBLE_LINES - 1) * LINE_HEIGHT,
    paddingHorizontal: spacing.page,
    paddingVertical: 10,
    lineHeight: LINE_HEIGHT,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
