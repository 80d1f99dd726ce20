import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { renderComponent } from '@/tests/support/render-component';
import { FormTextField } from './form-field';

jest.useFakeTimers();

function NameForm({ onSubmit }) {
  const { control, handleSubmit } = useForm({ defaultValues: { name: 'Elena' } });
  return <FormTextField control={control} name="name" label="Name" onSubmitEditing={handleSubmit(onSubmit)} />;
}

function pressReturnKey() {
  return act(async () => void fireEvent(screen.getByLabelText('Name'), 'submitEditing'));
}

it('ignores the return key while the form is submitting', async () => {
  const onSubmit = jest.fn(() => new Promise(() => undefined));
  renderComponent(<NameForm onSubmit={onSubmit} />);
  await pressReturnKey();

  await pressReturnKey();

  expect(onSubmit).toHaveBeenCalledTimes(1);
});
