import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { uploadPhoto } from '../../api/photos';
import { useApiMutation } from '../../hooks/server';
import { layout } from '../../styles/layout';
import { pickPhotos } from '../../utils/pickPhoto';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { FormField } from './FormField';

/** Picks and uploads one photo, and stores its id in the form. `onUploadingChange` receives a boolean. */
export function PhotoField({ form, name = 'photoId', initialPhoto, personName, hint, onUploadingChange }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [photo, setPhoto] = useState(initialPhoto);

  function changePhoto(nextPhoto) {
    setPhoto(nextPhoto);
    field.onChange(nextPhoto?.id ?? null);
  }

  const upload = useApiMutation('add a photo', async (http) => {
    const [uri] = await pickPhotos();
    if (!uri) return;
    onUploadingChange(true);
    changePhoto(await uploadPhoto(http, uri).finally(() => onUploadingChange(false)));
  });

  return (
    <FormField hint={hint} error={upload.error?.message ?? fieldState.error?.message}>
      <View style={layout.wrap}>
        <Avatar photo={photo} name={personName} size={72} />
        <Button
          kind="outlined"
          icon="camera-outline"
          label={photo ? 'Change photo' : 'Add a photo'}
          busy={upload.isPending}
          onPress={upload.mutate}
        />
        {photo && (
          <IconButton icon="trash-can-outline" label="Remove the photo" onPress={() => changePhoto(null)} />
        )}
      </View>
    </FormField>
  );
}
