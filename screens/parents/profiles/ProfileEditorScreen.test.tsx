import {fireEvent, screen, within} from '@testing-library/react-native';
import {
  applyEvent,
  launchApp,
  openParentArea,
  passGate,
  pressBack,
  queryControl,
  restartApp,
  tap,
} from '../../../test/appDriver';
import {
  BAO_AN_ID,
  LEO_ID,
  listProfileKeys,
  STORED_DATA,
} from '../../../test/storeDriver';

jest.useFakeTimers();

const NAME_LABEL = 'Child’s name';
const YEAR_LABEL = 'Birth year (optional)';
const DISCARD_QUESTION = 'Leave without saving?';

const enterText = (label, text) =>
  applyEvent(() => fireEvent.changeText(screen.getByLabelText(label), text));

/** Returns the view that holds a field's label, input and message. */
function getFieldView(label) {
  let view = screen.getByLabelText(label);
  while (within(view).queryByText(label) === null) {
    view = view.parent;
  }
  return within(view);
}

async function openNewProfile(children = [{name: 'Mai'}]) {
  const device = await launchApp({children});
  await tap('Add a child');
  await passGate();
  return device;
}

async function openProfileList(
  activeName,
  options = {storedEntries: STORED_DATA},
) {
  const device = await launchApp(options);
  await tap(activeName);
  await openParentArea();
  await tap(/^Profiles/);
  return device;
}

async function saveName(name) {
  await enterText(NAME_LABEL, name);
  await tap('Save');
}

describe('a new profile', () => {
  it('appears on the picker, also after a restart', async () => {
    const device = await openNewProfile();
    await saveName('Leo');
    expect(queryControl('Leo')).toBeOnTheScreen();
    await restartApp(device);
    expect(queryControl('Leo')).toBeOnTheScreen();
  });

  it('is created once by a double tap on Save', async () => {
    const device = await openNewProfile();
    await enterText(NAME_LABEL, 'Leo');
    const saveButton = queryControl('Save');
    await applyEvent(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await restartApp(device);
    expect(screen.getAllByRole('button', {name: 'Leo'})).toHaveLength(1);
  });

  it('stores combining accents in their precomposed form', async () => {
    const {keyValueStore} = await openNewProfile();
    await saveName(' Ba\u0309o  An ');
    expect(Object.values(keyValueStore.getEntries()).join()).toContain(
      '"name":"B\u1ea3o An"',
    );
  });

  it('starts with an unused avatar', async () => {
    await openNewProfile([{name: 'Mai'}, {name: 'An', avatarCharacter: 're'}]);
    expect(screen.getByRole('radio', {name: 'Mi the Cat'})).toBeChecked();
  });

  it("warns about a sibling's avatar", async () => {
    await openNewProfile();
    await tap('Do the Bear');
    expect(screen.getByText(/^Mai already has this animal/)).toBeOnTheScreen();
  });
});

it.each([
  [NAME_LABEL, '', 'Enter a name.'],
  [NAME_LABEL, '   ', 'Enter a name.'],
  [NAME_LABEL, 'a'.repeat(21), 'Use 20 characters or fewer.'],
  [YEAR_LABEL, '2028', 'Enter a year from 1927 to 2027.'],
  [YEAR_LABEL, '20x0', 'Enter a year from 1927 to 2027.'],
])(
  'keeps the text of %s %j and shows "%s" beside it',
  async (label, text, message) => {
    await openNewProfile();
    await enterText(NAME_LABEL, 'Leo');
    await enterText(label, text);
    await tap('Save');
    expect(getFieldView(label).getByRole('alert')).toHaveTextContent(message);
    expect(screen.getAllByRole('alert')).toHaveLength(1);
    expect(screen.getByLabelText(label).props.value).toBe(text);
  },
);

it('removes a message when its field is corrected', async () => {
  await openNewProfile();
  await tap('Save');
  await enterText(NAME_LABEL, 'L');
  expect(screen.queryByRole('alert')).toBeNull();
});

it.each(['{{count}}', '{{name}}', '$t(common.back)', '$& <b>'])(
  'shows the name %s as text',
  async name => {
    await openProfileList(name, {children: [{name}]});
    await tap(`Edit ${name}`);
    await tap('Delete profile');
    expect(screen.getByText(`Delete ${name}?`)).toBeOnTheScreen();
  },
);

it('shows an edit in the list and keeps the progress', async () => {
  await openProfileList('Leo');
  await tap('Edit Bảo An');
  await enterText(YEAR_LABEL, '2019');
  await saveName('An');
  expect(queryControl('Edit An')).toHaveTextContent(
    /2 lessons passed · Born in 2019/,
  );
});

it('explains the limit in place of the add button at four profiles', async () => {
  const children = ['Mai', 'An', 'Leo', 'Linh'].map(name => ({name}));
  await openProfileList('Mai', {children});
  expect(queryControl('Add a child')).toBeNull();
  expect(screen.getByText(/up to 4 profiles/)).toBeOnTheScreen();
});

describe('leaving', () => {
  async function leaveWithTypedName() {
    await openNewProfile();
    await enterText(NAME_LABEL, 'Leo');
    await pressBack();
  }

  it('asks nothing when the form is unchanged', async () => {
    await openNewProfile();
    await tap('Back');
    expect(queryControl('Mai')).toBeOnTheScreen();
  });

  it('asks before it discards typed text', async () => {
    await leaveWithTypedName();
    expect(screen.getByText(DISCARD_QUESTION)).toBeOnTheScreen();
  });

  it('keeps the text when the question is cancelled', async () => {
    await leaveWithTypedName();
    await tap('Cancel');
    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Leo');
  });

  it('saves nothing when the changes are discarded', async () => {
    await leaveWithTypedName();
    await tap('Discard changes');
    expect(queryControl('Mai')).toBeOnTheScreen();
    expect(queryControl('Leo')).toBeNull();
  });
});

describe('deleting', () => {
  async function requestDeletion(activeName) {
    const device = await openProfileList(activeName);
    await tap('Edit Bảo An');
    await tap('Delete profile');
    return device;
  }

  it('warns that there is no backup', async () => {
    await requestDeletion('Leo');
    expect(screen.getByText(/There is no backup/)).toBeOnTheScreen();
  });

  it('removes nothing when it is cancelled', async () => {
    const {keyValueStore} = await requestDeletion('Leo');
    await tap('Cancel');
    expect(listProfileKeys(keyValueStore, BAO_AN_ID)).toHaveLength(10);
  });

  it("removes all of the child's keys, badges and missed notes included, and no sibling's", async () => {
    const {keyValueStore} = await requestDeletion('Leo');
    await tap('Delete for good');
    expect(JSON.stringify(keyValueStore.getEntries())).not.toContain(BAO_AN_ID);
    expect(listProfileKeys(keyValueStore, LEO_ID)).toHaveLength(2);
  });

  it("leads back to the picker, not the deleted child's map", async () => {
    await requestDeletion('Bảo An');
    await tap('Delete for good');
    await tap('Back');
    await tap('Back');
    expect(queryControl('Leo')).toBeOnTheScreen();
    expect(queryControl('Bảo An')).toBeNull();
  });

  it('works on a full disk', async () => {
    const device = await requestDeletion('Leo');
    device.keyValueStore.setDiskFull(true);
    await tap('Delete for good');
    await restartApp(device);
    expect(queryControl('Leo')).toBeOnTheScreen();
    expect(queryControl(/^(Bảo An|\?)$/)).toBeNull();
  });
});
