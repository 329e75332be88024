/* Unfolded on a narrow map, the credits stay clear of the buttons at its lower right. */
@media (max-width: 899px) {
  .maplibregl-map .maplibregl-ctrl-bottom-left > .maplibregl-compact-show {
    margin: 0 72px 60px 10px;
  }
}

.maplibregl-map .maplibregl-ctrl-attrib a {
  text-decoration: underline;
}
