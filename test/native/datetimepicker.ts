export const DateTimePickerAndroid = { open: jest.fn() };

export default jest.fn(() => null);
