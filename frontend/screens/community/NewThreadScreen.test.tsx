import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { NewThreadScreen } from './NewThreadScreen';
import { getAccountStorage } from '../../storage/accountStorage';
import { buildApiError } from '../../tests/factories';
import { renderInApp } from '../../tests/renderInApp';
import { stubApi } from '../../tests/stubApi';

const TEXT_VALUES = { category: 'questions', title: 'Which lentils?', body: 'For a soup.' };
const { drafts } = getAccountStorage('user-1');

describe('after publishing a draft whose photo the server has deleted', () => {
  const createThread = jest.fn();

  beforeEach(async () => {
    createThread.mockReset().mockRejectedValue(buildApiError(404, 'image_not_found'));
    stubApi({ 'POST /threads': ({ data }) => createThread(JSON.parse(data)) });
    await drafts.writeValue('threadDraft', { ...TEXT_VALUES, imageUrl: '/images/expired/full.webp' });
    await renderInApp(<NewThreadScreen route={{ params: {} }} />);
    fireEvent.press(await screen.findByText('Publish'));
    await screen.findByText(/That photo is no longer available/);
  });

  it('offers to add a photo', () => {
    expect(screen.getByText('Add a photo')).toBeOnTheScreen();
  });

  it('keeps the text of the draft', async () => {
    expect(await drafts.readValue('threadDraft')).toEqual({ ...TEXT_VALUES, imageUrl: null });
  });

  it('sends the text without the photo at the next attempt', async () => {
    fireEvent.press(screen.getByText('Publish'));
    await waitFor(() => expect(createThread).toHaveBeenCalledTimes(2));
    expect(createThread.mock.lastCall[0]).toMatchObject({ ...TEXT_VALUES, imageUrl: null });
  });
});
