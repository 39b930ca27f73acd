import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';
export const fitToCoordinates = jest.fn();

export function Marker({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ redraw: jest.fn() }));
  return <View accessible {...props} />;
}

export const Polyline = (props) => <View testID="polyline" {...props} />;

export default function GoogleMap({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ fitToCoordinates }));
  return <View testID="google-map" {...props} />;
}
