const ENGLISH_ADDRESS = {
  region: 'Zhejiang',
  city: 'Hangzhou',
  district: 'Xihu',
  street: 'Sample Lane',
  streetNumber: '8',
};
const CHINESE_ADDRESS = {
  region: '浙江省',
  city: '杭州市',
  district: '西湖区',
  street: '示例路',
  streetNumber: '8号',
};

/** A browser has no geocoder. Set `window.isLocationDenied` to deny the permission. */
export const location = {
  requestPermission: async () => !window.isLocationDenied,
  findCurrentAddress: async () =>
    navigator.language.startsWith('zh') ? CHINESE_ADDRESS : ENGLISH_ADDRESS,
};
