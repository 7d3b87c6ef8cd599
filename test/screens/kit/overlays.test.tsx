import { screen, userEvent, within } from '@testing-library/react-native';
import { CameraModal } from '../../../app/src/features/attachments/components/CameraModal';
import { ActionMenu, Sheet, useConfirm, useToast } from '../../../app/src/shared/components';
import { renderKit } from './renderKit';

function JobMenu({ onUndo }) {
  const confirm = useConfirm();
  const toast = useToast();
  const remove = async () => {
    const isSure = await confirm({ title: 'Delete this job?', confirmLabel: 'Delete' });
    toast(isSure ? 'Deleted' : 'Kept', { action: { label: 'Undo', onPress: onUndo } });
  };
  return <ActionMenu actions={[false, { label: 'Delete job', onPress: remove }]} />;
}

const press = async name => userEvent.press(await screen.findByRole('button', { name }));

test('a menu leads to a question, and its toast can be undone', async () => {
  const onUndo = jest.fn();
  renderKit(<JobMenu onUndo={onUndo} />);
  await press('More actions');
  await press('Delete job');
  await press('Delete');
  expect(await screen.findByText('Deleted')).toBeOnTheScreen();
  await press('Undo');
  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});

test('a question is presented from inside the open sheet, as iOS needs', async () => {
  renderKit(
    <Sheet title="Visit" onClose={jest.fn()}>
      <JobMenu />
    </Sheet>,
  );
  await press('More actions');
  await press('Delete job');
  expect(within(screen.getByLabelText('Visit')).getByText('Delete this job?')).toBeOnTheScreen();
  await press('Cancel');
  expect(await screen.findByText('Kept')).toBeOnTheScreen();
});

test('a toast shows over the camera, not under it', async () => {
  renderKit(
    <CameraModal label="Camera" onClose={jest.fn()}>
      <JobMenu />
    </CameraModal>,
  );
  await press('More actions');
  await press('Delete job');
  await press('Cancel');
  expect(await within(screen.getByLabelText('Camera')).findByText('Kept')).toBeOnTheScreen();
});
