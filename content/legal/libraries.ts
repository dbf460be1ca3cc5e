type Library = readonly [
  packageName: string,
  license: 'MIT' | 'ISC' | 'Apache-2.0',
  copyrightHolder: string,
];

const META = 'Meta Platforms, Inc. and affiliates';

/** The `dependencies` of package.json. A test compares the two. */
// prettier-ignore
export const LIBRARIES: readonly Library[] = [
  ['@iternio/react-native-tts', 'MIT', '2016 Anton Krasovsky'],
  ['@notifee/react-native', 'Apache-2.0', '2016-present Invertase Limited'],
  ['@react-native-community/datetimepicker', 'MIT', '2019 React Native Community'],
  ['@react-navigation/native', 'MIT', '2017 React Navigation Contributors'],
  ['@react-navigation/native-stack', 'MIT', '2017 React Navigation Contributors'],
  ['@sayem314/react-native-keep-awake', 'MIT', '2015 Kyle Corbitt'],
  ['date-fns', 'MIT', '2021 Sasha Koss and Lesha Koss'],
  ['fft.js', 'MIT', '2017 Fedor Indutny'],
  ['i18next', 'MIT', '2011-present i18next'],
  ['intl-pluralrules', 'ISC', '2015-2018 Eemeli Aro'],
  ['react', 'MIT', META],
  ['react-i18next', 'MIT', '2015-present i18next'],
  ['react-native', 'MIT', META],
  ['react-native-audio-api', 'MIT', 'Software Mansion'],
  ['react-native-gesture-handler', 'MIT', '2016 Software Mansion'],
  ['react-native-localize', 'MIT', '2017-present Mathieu Acthernoene'],
  ['react-native-mmkv', 'MIT', 'Marc Rousavy'],
  ['react-native-nitro-modules', 'MIT', '2024 Marc Rousavy'],
  ['react-native-permissions', 'MIT', '2019 Mathieu Acthernoene'],
  ['react-native-progress', 'MIT', '2015 Joel Arvidsson'],
  ['react-native-reanimated', 'MIT', '2016 Software Mansion'],
  ['react-native-safe-area-context', 'MIT', '2019 Th3rd Wave'],
  ['react-native-screens', 'MIT', '2018 Software Mansion'],
  ['react-native-sound', 'MIT', '2015 Zhen Wang'],
  ['react-native-svg', 'MIT', '2015-2016 Horcrux'],
  ['react-native-uuid', 'MIT', '2016-2021 Eugene Hauptmann'],
  ['react-native-worklets', 'MIT', 'Software Mansion'],
  ['valibot', 'MIT', 'Fabian Hiller'],
  ['zustand', 'MIT', '2019 Paul Henschel'],
];

/** The MIT and ISC licences require their notice in every copy. */
export const LICENSE_NOTICES = [
  'MIT: Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions: The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software. THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.',
  'ISC: Permission to use, copy, modify, and/or distribute this software for any purpose with or without fee is hereby granted, provided that the above copyright notice and this permission notice appear in all copies. THE SOFTWARE IS PROVIDED "AS IS" AND THE AUTHOR DISCLAIMS ALL WARRANTIES WITH REGARD TO THIS SOFTWARE INCLUDING ALL IMPLIED WARRANTIES OF MERCHANTABILITY AND FITNESS. IN NO EVENT SHALL THE AUTHOR BE LIABLE FOR ANY SPECIAL, DIRECT, INDIRECT, OR CONSEQUENTIAL DAMAGES OR ANY DAMAGES WHATSOEVER RESULTING FROM LOSS OF USE, DATA OR PROFITS, WHETHER IN AN ACTION OF CONTRACT, NEGLIGENCE OR OTHER TORTIOUS ACTION, ARISING OUT OF OR IN CONNECTION WITH THE USE OR PERFORMANCE OF THIS SOFTWARE.',
  'Apache-2.0: Licensed under the Apache License, Version 2.0. You may obtain a copy of the License at www.apache.org/licenses/LICENSE-2.0.',
];
