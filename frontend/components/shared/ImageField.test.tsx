import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ImageField } from './ImageField';
import { useImageUpload } from '../../hooks/shared/useImageUpload';
import { renderInApp } from '../../tests/renderInApp';
import { stubApi } from '../../tests/stubApi';

function PhotoForm({ onUploaded }) {
  return <ImageField upload={useImageUpload(onUploaded)} imageUrl={null} onRemove={jest.fn()} />;
}

async function renderForm(pickResult) {
  const mocks = {
    pickImage: jest.fn(async () => pickResult),
    openSettings: jest.fn(),
    onUploaded: jest.fn(),
  };
  const services = {
    imagePicker: { pickImage: mocks.pickImage },
    openSettings: mocks.openSettings,
    createUploadPart: async () => 'content',
  };
  await renderInApp(<PhotoForm onUploaded={mocks.onUploaded} />, { services });
  return mocks;
}

async function selectCamera() {
  fireEvent.press(screen.getByRole('button', { name: 'Add a photo' }));
  fireEvent.press(await screen.findByText('Take a photo'));
}

it('requests no permission until the user adds a photo', async () => {
  const { pickImage } = await renderForm({ status: 'denied' });
  expect(pickImage).not.toHaveBeenCalled();
});

it('offers the system settings after a refused permission', async () => {
  const { openSettings } = await renderForm({ status: 'denied' });
  await selectCamera();

  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(openSettings).toHaveBeenCalled();
});

it('retries a failed upload without opening the picker again', async () => {
  const { pickImage, onUploaded } = await renderForm({
    status: 'picked',
    file: { uri: 'file:///photo.jpg' },
  });
  await selectCamera();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  stubApi({ 'POST /images': () => ({ url: '/images/1/full.webp' }) });

  fireEvent.press(retryButton);

  await waitFor(() => expect(onUploaded).toHaveBeenCalledWith({ url: '/images/1/full.webp' }));
  expect(pickImage).toHaveBeenCalledTimes(1);
});
