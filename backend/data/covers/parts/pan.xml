<!-- Food fills a radius of 120. -->
<g>
  <include part="round-shadow" transform="translate(6 10) scale(1.52)"/>
  <g transform="rotate(32)">
    <rect x="120" y="-15" width="100" height="30" rx="15" fill="#30363f"/>
    <circle cx="204" r="6" fill="{table}"/>
  </g>
  <circle r="138" fill="#3b424d"/>
  <circle r="129" fill="#23282f"/>
</g>
