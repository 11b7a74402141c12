/* Between whole zooms, tiles end on fractions of a pixel. A slight overlap hides the joins. */
.leaflet-container .leaflet-layer img.leaflet-tile {
  width: 257px !important;
  height: 257px !important;
  mix-blend-mode: normal;
}

/* Lets a pan move the tiles without repainting the page. */
.leaflet-map-pane {
  will-change: transform;
}
