import { useImperativeHandle } from "react";

/** Stands in for react-native-maps. `camera` records what the map is told to do. */
export const camera = { fitToCoordinates: jest.fn(), animateCamera: jest.fn() };

export default function MapView({ ref, children }) {
  useImperativeHandle(ref, () => camera);
  return children;
}

export const Marker = ({ children }) => children;
export const Polyline = () => null;
