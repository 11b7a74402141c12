const paint = (featureType, elementType, color) => ({ featureType, elementType, stylers: [{ color }] });
const hide = (featureType, elementType) => ({ featureType, elementType, stylers: [{ visibility: 'off' }] });

/** A quiet map in the theme's colors: roads and towns to find the way by, and nothing that looks like a gauge. */
export const googleMapStyle = (colors) => [
  paint('all', 'geometry', colors.land),
  paint('all', 'labels.text.fill', colors.muted),
  paint('all', 'labels.text.stroke', colors.land),
  paint('water', 'geometry', colors.sea),
  paint('road', 'geometry', colors.line),
  paint('administrative', 'geometry.stroke', colors.muted),
  hide('all', 'labels.icon'),
  hide('administrative.land_parcel', 'all'),
  hide('poi', 'all'),
  hide('transit', 'all'),
];
