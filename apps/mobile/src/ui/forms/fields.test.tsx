import { renderComponent } from '@chit/test/native/render-component.tsx';
import {
  fillField,
  pressButton,
  selectOption,
  toggleCheckbox,
} from '@chit/test/native/user-actions.ts';
import { screen } from '@testing-library/react-native';

import {
  AmountField,
  buildAmountRule,
  buildChoiceRule,
  buildMultiChoiceRule,
  buildOptionalRule,
  Button,
  CODE_RULE,
  CodeField,
  MultiChoiceField,
  PHONE_RULE,
  SelectField,
  TextField,
  useValidatedForm,
} from '..';

const OPTIONS = [
  { value: 'Cash', label: 'Cash' },
  { value: 'Cheque', label: 'Cheque' },
];

async function renderForm({ Field = TextField, rule, defaultValue = '', ...fieldProps }) {
  const onSubmit = jest.fn();

  function Form() {
    const { control, handleSubmit } = useValidatedForm({ value: rule }, { value: defaultValue });
    return (
      <>
        <Field control={control} name="value" label="Field" {...fieldProps} />
        <Button label="Save" onPress={handleSubmit(({ value }) => onSubmit(value))} />
      </>
    );
  }

  await renderComponent(<Form />);
  return onSubmit;
}

async function submitForm() {
  await pressButton('Save');
}

async function submitText(text) {
  await fillField('Field', text);
  await submitForm();
}

test('submits typed rupees as paise', async () => {
  const onSubmit = await renderForm({ Field: AmountField, rule: buildAmountRule() });

  await submitText('1,00,000.50');

  expect(onSubmit).toHaveBeenCalledWith(1_00_000_50);
});

test.each([
  ['', 'Please fill this in'],
  ['1e3', 'Enter an amount in rupees, like 8,500'],
  ['0', 'Enter at least ₹1'],
  ['501', 'Enter at most ₹500'],
])('refuses the amount "%s" with "%s"', async (text, expectedMessage) => {
  const onSubmit = await renderForm({
    rule: buildAmountRule({ minPaise: 1_00, maxPaise: 500_00 }),
  });

  await submitText(text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(onSubmit).not.toHaveBeenCalled();
});

test.each(['', '  '])('submits the blank optional text "%s" as null', async (text) => {
  const onSubmit = await renderForm({ rule: buildOptionalRule(PHONE_RULE) });

  await submitText(text);

  expect(onSubmit).toHaveBeenCalledWith(null);
});

test('validates an optional field that is filled in', async () => {
  await renderForm({ rule: buildOptionalRule(PHONE_RULE) });

  await submitText('98765');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a 10-digit mobile number');
});

test('reports a code as complete only at its sixth digit', async () => {
  const onComplete = jest.fn();
  await renderForm({ Field: CodeField, rule: CODE_RULE, onComplete });

  await fillField('Field', '48291');
  await fillField('Field', '482913');
  await fillField('Field', '4829137');

  expect(onComplete).toHaveBeenCalledTimes(1);
});

test("submits the option chosen in a select field's sheet", async () => {
  const onSubmit = await renderForm({
    Field: SelectField,
    rule: buildChoiceRule(),
    options: OPTIONS,
  });

  await pressButton('Field');
  await selectOption('Cheque');
  await submitForm();

  expect(onSubmit).toHaveBeenCalledWith('Cheque');
});

test('requires a selection', async () => {
  await renderForm({ Field: SelectField, rule: buildChoiceRule(), options: OPTIONS });

  await submitForm();

  expect(screen.getByRole('alert')).toHaveTextContent('Choose one');
});

test('toggles the options of a multiple choice', async () => {
  const onSubmit = await renderForm({
    Field: MultiChoiceField,
    rule: buildMultiChoiceRule(['Cash', 'Cheque']),
    options: OPTIONS,
    defaultValue: ['Cash'],
  });

  await toggleCheckbox('Cheque');
  await toggleCheckbox('Cash');
  await submitForm();

  expect(onSubmit).toHaveBeenCalledWith(['Cheque']);
});
