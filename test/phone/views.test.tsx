import { act, render, screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { device, isAndroid, nativeError, nativeModule, testOn } from './support/nativeSide';

/** The native view that has this prop, if one is mounted. */
const nativeView = (prop) =>
  screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && prop in node.props)[0];
const emit = (event, nativeEvent) => act(() => nativeView(event).props[event]({ nativeEvent }));

describe('date picker', () => {
  const dialog = { open: jest.fn(), dismiss: jest.fn() };
  for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) NativeModules[`RNC${name}Picker`] = dialog;
  const [value, picked] = [new Date(2027, 0, 7), new Date(2029, 2, 1)];
  const picker = (handlers) => {
    const { DatePicker } = device.views;
    return <DatePicker mode="date" label="Expires" value={value} locale="de-DE" dark {...handlers} />;
  };

  testOn('android')('opens one dialog however often it renders, and answers the newest callback', async () => {
    let answer;
    dialog.open.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
    const onChange = jest.fn();
    render(picker({ onChange: jest.fn() }));
    screen.rerender(picker({ onChange }));
    answer({ action: 'dateSetAction', timestamp: picked.getTime() });
    await waitFor(() => expect(onChange).toHaveBeenCalledWith(picked));
    expect(dialog.open).toHaveBeenCalledTimes(1);
    screen.unmount();
    expect(dialog.dismiss).toHaveBeenCalled();
  });

  testOn('android')('canceling changes nothing', async () => {
    dialog.open.mockResolvedValueOnce({ action: 'dismissedAction' });
    const [onChange, onDismiss] = [jest.fn(), jest.fn()];
    render(picker({ onChange, onDismiss }));
    await waitFor(() => expect(onDismiss).toHaveBeenCalled());
    expect(onChange).not.toHaveBeenCalled();
  });

  testOn('ios')("draws wheels in place, in the app's language and theme", () => {
    const onChange = jest.fn();
    render(picker({ onChange }));
    expect(nativeView('displayIOS').props).toMatchObject({
      displayIOS: 'spinner',
      locale: 'de-DE',
      themeVariant: 'dark',
    });
    emit('onChange', { timestamp: picked.getTime() });
    expect(onChange).toHaveBeenCalledWith(picked);
  });
});

describe('PDF view', () => {
  const { canOpenAsync } = nativeModule('PdfCheck', { canOpenAsync: jest.fn() });
  const [onLoad, onError] = [jest.fn(), jest.fn()];
  const show = () => {
    const { PdfView } = device.views;
    render(<PdfView uri="file:///My%20App/card.pdf" label="Insurance card" onLoad={onLoad} onError={onError} />);
  };

  test('shows a file that opens, and passes on a later error', async () => {
    canOpenAsync.mockResolvedValueOnce(true);
    show();
    await waitFor(() => expect(nativeView('params')).toBeDefined());
    expect(nativeView('params').props.params.source).toBe(`file:///My${isAndroid ? ' ' : '%20'}App/card.pdf`);
    expect(onLoad).toHaveBeenCalledTimes(1);
    emit('onError', {});
    expect(onError).toHaveBeenCalledTimes(1);
  });

  test('keeps a password-locked file away from the renderer', async () => {
    if (isAndroid) canOpenAsync.mockRejectedValueOnce(nativeError('ERR_UNEXPECTED', 'java.lang.SecurityException'));
    else canOpenAsync.mockResolvedValueOnce(false);
    show();
    await waitFor(() => expect(onError).toHaveBeenCalledTimes(1));
    expect(nativeView('params')).toBeUndefined();
    expect(onLoad).not.toHaveBeenCalled();
  });
});

describe('barcode scanner', () => {
  const [onScan, onError] = [jest.fn(), jest.fn()];
  const show = (subject) => {
    const { BarcodeScanner } = device.views;
    render(<BarcodeScanner subject={subject} torch onScan={onScan} onError={onError} />);
    return nativeView('barcodeScannerSettings').props;
  };

  test("gives a license's payload with its separators", () => {
    const payload = '@\n\u001e\rANSI 636000\nDAQT0000001';
    expect(show('license')).toMatchObject({ enableTorch: true, barcodeScannerSettings: { barcodeTypes: ['pdf417'] } });
    emit('onBarcodeScanned', {
      type: 'pdf417',
      ...(isAndroid ? { data: 'T0000001', raw: payload } : { data: payload }),
    });
    expect(onScan).toHaveBeenCalledWith(payload);
  });

  test('looks for every kind of VIN label, and reports a camera that does not start', () => {
    expect(show('vin').barcodeScannerSettings.barcodeTypes).toEqual(['code39', 'code128', 'datamatrix', 'qr']);
    emit('onMountError', { message: 'Camera in use' });
    expect(onError).toHaveBeenCalledTimes(1);
  });
});
