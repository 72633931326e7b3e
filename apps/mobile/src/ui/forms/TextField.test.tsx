import { renderComponent } from '@chit/test/native/render-component.tsx';
import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { TextField } from './TextField';

function NameField({ onNext }) {
  const { control } = useForm({ defaultValues: { name: '' } });
  return <TextField control={control} name="name" label="Name" onNext={onNext} />;
}

test('calls onNext on the enter key, without closing the keyboard', async () => {
  const onNext = jest.fn();
  await renderComponent(<NameField onNext={onNext} />);

  await fireEvent(screen.getByLabelText('Name'), 'submitEditing');

  expect(onNext).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText('Name')).toHaveProp('submitBehavior', 'submit');
});
