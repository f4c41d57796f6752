// react-native-maps crashes a browser as soon as it is imported.
export { RouteSketch as RouteMap } from './route-sketch';
