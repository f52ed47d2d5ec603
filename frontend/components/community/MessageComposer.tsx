import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ComposerBar } from './ComposerBar';
import { PostingNotice } from './PostingNotice';
import { MIN_TOUCH_SIZE, radii } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { Conversation } from '../../hooks/community/useConversation';
import { useCanPost } from '../../hooks/community/useSuspensions';
import { useErrorMessage } from '../../hooks/shared/useErrorMessage';
import { useImageUpload } from '../../hooks/shared/useImageUpload';
import { ImageSourceSheet } from '../shared/ImageSourceSheet';
import { ImageUploadNotice } from '../shared/ImageUploadNotice';
import { ServerImage } from '../shared/ServerImage';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';

const MAX_MESSAGE_LENGTH = 2000;

type Props = { conversation: Conversation };

function ConnectionNotice({ conversation: { isConnected, errorCode, history } }: Props): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const getErrorMessage = useErrorMessage();
  if (!isConnected)
    return <Notice tone="warning" icon="cloud-offline-outline" message={t('chat.connecting')} />;
  if (errorCode === null) return null;
  const action = { label: t('common:retry'), onPress: () => history.reloadMessages() };
  return (
    <Notice tone="danger" icon="alert-circle-outline" message={getErrorMessage(errorCode)} action={action} />
  );
}

export function MessageComposer({ conversation }: Props): ReactNode {
  const { t } = useTranslation(['community', 'images']);
  const { colors } = useTheme();
  const canPost = useCanPost();
  const [text, setText] = useState('');
  const [imageUrl, setImageUrl] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const upload = useImageUpload((image) => setImageUrl(image.url));
  const canSend = canPost && conversation.isConnected && conversation.messages !== null && !upload.isPending;

  function sendMessage(): void {
    conversation.sendMessage({ text: text.trim(), imageUrl });
    setText('');
    setImageUrl(null);
  }

  return (
    <>
      {canPost ? <ConnectionNotice conversation={conversation} /> : <PostingNotice />}
      <ImageUploadNotice upload={upload} />
      {imageUrl !== null && (
        <Row gap="xs">
          <ServerImage path={imageUrl} alt={t('images:preview')} style={styles.preview} />
          <IconButton
            icon="close"
            variant="neutral"
            size={30}
            label={t('images:remove')}
            onPress={() => setImageUrl(null)}
          />
        </Row>
      )}
      <ComposerBar
        placeholder={t('chat.placeholder')}
        value={text}
        maxLength={MAX_MESSAGE_LENGTH}
        canSend={canSend}
        hasAttachment={imageUrl !== null}
        leading={
          upload.isPending ? (
            <ActivityIndicator
              aria-label={t('images:uploading')}
              color={colors.link}
              style={styles.spinner}
            />
          ) : (
            <IconButton
              icon="image-outline"
              variant="tinted"
              size={38}
              label={t('images:add')}
              isDisabled={!canSend}
              onPress={() => setIsSheetOpen(true)}
            />
          )
        }
        onChangeText={setText}
        onSend={sendMessage}
      />
      {isSheetOpen && <ImageSourceSheet onSelect={upload.addImage} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { width: 72, height: 72, borderRadius: radii.field },
  spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
