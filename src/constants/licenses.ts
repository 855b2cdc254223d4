interface License {
  name: string;
  /** Copyright holders by the name of the work. */
  works: Record<string, string>;
  /** Legal text, which is not translated. */
  notice: string;
}

const MIT_NOTICE = [
  'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:',
  'The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.',
  'THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.',
].join('\n\n');

/** The app's direct dependencies, fonts and data. */
export const LICENSES: License[] = [
  {
    name: 'SIL Open Font License 1.1',
    works: { 'Atkinson Hyperlegible Next': 'The Atkinson Hyperlegible Next Project Authors' },
    notice: 'Licensed under the SIL Open Font License, Version 1.1: openfontlicense.org',
  },
  {
    name: 'Apache License 2.0',
    works: {
      AndroidX: 'The Android Open Source Project',
      Kotlin: 'JetBrains s.r.o. and contributors',
      'libphonenumber metadata': 'The Libphonenumber Authors',
      'Material Design Icons': 'Pictogrammers',
    },
    notice: 'Licensed under the Apache License, Version 2.0: apache.org/licenses',
  },
  {
    name: 'MIT License',
    works: {
      'Async Storage': 'Krzysztof Borowy and contributors',
      'Bottom Sheet': 'Mo Gorhom',
      DateTimePicker: 'React Native Community',
      'Gesture Handler, Reanimated, Screens, Worklets': 'Software Mansion',
      'i18next, react-i18next': 'i18next',
      'libphonenumber-js': '@catamphetamine',
      'Nitro Image, Nitro Modules, VisionCamera': 'Marc Rousavy',
      'React, React Native, Hermes': 'Meta Platforms, Inc. and affiliates',
      'React Native Contacts': 'React Native Contacts contributors',
      'React Native Device Info': 'Rebecca Hughes',
      'React Native Paper': 'Callstack',
      'React Native Safe Area Context': 'Th3rd Wave',
      'React Native UUID': 'Eugene Hauptmann',
      'React Native Vector Icons': 'Joel Arvidsson',
      'React Navigation': 'React Navigation Contributors',
      Zod: 'Colin McDonnell',
      Zustand: 'Paul Henschel',
    },
    notice: MIT_NOTICE,
  },
];
