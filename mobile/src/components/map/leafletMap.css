.map.leaflet-container {
  position: absolute;
  inset: 0;
  background: transparent;
}

/* With no tile server there are no streets, and a grid shows that this is a map all the same. */
.map-bare.leaflet-container {
  background-image:
    linear-gradient(#8881 1px, transparent 1px), linear-gradient(90deg, #8881 1px, transparent 1px);
  background-size: 48px 48px;
}

.map-pin {
  position: absolute;
  width: max-content;
  transform: translate(-50%, -50%);
}

.map .leaflet-control-scale-line {
  color: #fff;
  background: #000a;
  border: none;
  border-bottom: 2px solid #fff;
  text-shadow: none;
}
