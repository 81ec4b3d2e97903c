import { buildAddressSuggestion } from './addresses';

test.each([
  [
    { region: '上海市', city: '上海市', district: '徐汇区', street: '示例路', streetNumber: '8号' },
    { region: '上海市徐汇区', street: '示例路8号' },
  ],
  [
    { region: 'Zhejiang', city: 'Hangzhou', district: null, street: 'Lake Rd', streetNumber: '8' },
    { region: 'Hangzhou, Zhejiang', street: '8 Lake Rd' },
  ],
  [
    { region: null, city: 'Hangzhou', district: null, street: null, streetNumber: null },
    { region: 'Hangzhou', street: '' },
  ],
])('orders the parts of %j as its language does', (geocodedAddress, expectedSuggestion) => {
  expect(buildAddressSuggestion(geocodedAddress)).toEqual(expectedSuggestion);
});
