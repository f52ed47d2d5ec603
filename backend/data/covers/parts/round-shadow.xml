<!-- Fades out at a radius of 100. Three arcs rasterise much faster than a gradient or a blur. -->
<g>
  <g fill="#2b2118" fill-opacity=".055" transform="rotate(-30)">
    <path d="M48.5 -84A97 97 0 1 1 -48.5 -84L-40 -69A80 80 0 1 0 40 -69z"/>
    <path d="M82 -47A94.5 94.5 0 1 1 -82 -47L-69 -40A80 80 0 1 0 69 -40z"/>
    <path d="M89 -24A92 92 0 1 1 -89 -24L-77 -21A80 80 0 1 0 77 -21z"/>
  </g>
</g>
