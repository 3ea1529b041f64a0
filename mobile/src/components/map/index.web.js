export { KeepCentered, MapCanvas, MapCircle, MapLine, MapPin } from './leafletMap';
