import { hasContactDetails } from '@maplehound/rules/contactDetails';
import { countOf } from '@maplehound/rules/format';
import { MAX_MESSAGE_LENGTH, messageBodySchema } from '@maplehound/rules/schemas/message';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Strip } from '../../components/Strip';
import { useShowToast } from '../../context/ToastHost';
import { useQueueMessage } from '../../hooks/messages';
import { useDraft } from '../../hooks/useDraft';
import { colours, space } from '../../styles/theme';
import { pickPhotos } from '../../utils/pickPhoto';
import { ComposerInput } from './ComposerInput';
import { ContactWarning } from './ContactWarning';
import { PhotoPreview } from './PhotoPreview';

const STORAGE_ERROR_TEXT = 'We couldn’t save that on this device. Free up some space, then try again.';

export function Composer({ conversation }) {
  const [draft, saveDraft] = useDraft(conversation);
  const [warnedBody, setWarnedBody] = useState(null);
  const [photoUri, setPhotoUri] = useState();
  const queueMessage = useQueueMessage(conversation);
  const showToast = useShowToast();

  const body = messageBodySchema.cast(draft);
  const excessLength = [...body].length - MAX_MESSAGE_LENGTH;
  const isWarningShown = body === warnedBody;
  const canSubmit = body !== '' && excessLength <= 0 && !isWarningShown;

  function sendDraft() {
    // Cleared before the asynchronous write, so that a second press cannot queue the same text again.
    saveDraft('');
    setWarnedBody(null);
    queueMessage({ body }).catch(() => {
      saveDraft(draft);
      showToast(STORAGE_ERROR_TEXT);
    });
  }

  function submitDraft() {
    if (!canSubmit) return;
    if (!conversation.hasConfirmedBooking && hasContactDetails(body)) setWarnedBody(body);
    else sendDraft();
  }

  const choosePhoto = () =>
    pickPhotos().then(
      ([uri]) => setPhotoUri(uri),
      (error) => showToast(error.message),
    );
  const closePreview = () => setPhotoUri(undefined);

  function sendPhoto() {
    closePreview();
    queueMessage({ photoUri }).catch(() => showToast(STORAGE_ERROR_TEXT));
  }

  if (photoUri) return <PhotoPreview uri={photoUri} onConfirm={sendPhoto} onClose={closePreview} />;
  return (
    <>
      {isWarningShown && <ContactWarning onConfirm={sendDraft} />}
      {excessLength > 0 && (
        <Strip tone="bad">
          That’s {countOf(excessLength, 'character')} over the limit of {MAX_MESSAGE_LENGTH}.
        </Strip>
      )}
      <View style={styles.row}>
        <IconButton
          icon="image-outline"
          label="Add a photo"
          backgroundColor={colours.green}
          onPress={choosePhoto}
        />
        <ComposerInput value={draft} onChangeText={saveDraft} onSubmit={submitDraft} />
        <IconButton
          icon="arrow-up"
          label="Send"
          colour={colours.onDark}
          backgroundColor={colours.primary}
          disabled={!canSubmit}
          onPress={submitDraft}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.s } });
