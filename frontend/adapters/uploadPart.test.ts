import '../tests/nativeFormData';

import { createUploadPart } from './uploadPart';
import { uploadImage } from '../api/generated';
import { uploadOptions } from '../api/uploads';
import { stubApi } from '../tests/stubApi';

it("reaches React Native's networking as a file part", async () => {
  stubApi({ 'POST /images': ({ data }) => data.getParts() });
  const file = await createUploadPart({ uri: 'file:///a.jpg', name: 'photo.jpg', mimeType: 'image/jpeg' });

  const { data: parts } = await uploadImage({ body: { file }, ...uploadOptions });

  expect(parts).toMatchObject([
    {
      uri: 'file:///a.jpg',
      headers: {
        'content-disposition': 'form-data; name="file"; filename="photo.jpg"',
        'content-type': 'image/jpeg',
      },
    },
  ]);
});
