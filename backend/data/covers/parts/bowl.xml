<!-- Food fills a radius of 118. -->
<g>
  <include part="round-shadow" transform="translate(6 11) scale(1.56)"/>
  <circle r="142" fill="{vessel}"/>
  <circle r="125" fill="{vessel #000000 9}"/>
  <path d="M-122 -55A134 134 0 0 1 -55 -122" stroke="#fff" stroke-opacity=".2" stroke-width="4"/>
</g>
