import { useEffect, useId, useImperativeHandle } from "react";

/** Stands in for react-native-maps. `camera` records what the map is told to do. */
export const camera = {
  fitToCoordinates: jest.fn(),
  animateToRegion: jest.fn(),
};

/** The lines' props, bottom first. As on Apple Maps, a line that is added or changed goes on top. */
export const overlays = new Map();

export default function MapView({ ref, children }) {
  useImperativeHandle(ref, () => camera);
  return children;
}

export const Marker = ({ children }) => children;

export function Polyline(props) {
  const id = useId();
  const look = JSON.stringify(props);
  useEffect(() => {
    overlays.set(id, JSON.parse(look));
    return () => overlays.delete(id);
  }, [id, look]);
  return null;
}
