<!-- The table and cloth, and the gradients that other templates refer to. -->
<g>
  <radialGradient id="shadow">
    <stop offset=".8" stop-color="#2b2118" stop-opacity=".24"/>
    <stop offset=".9" stop-color="#2b2118" stop-opacity=".08"/>
    <stop offset="1" stop-color="#2b2118" stop-opacity="0"/>
  </radialGradient>
  <background>
    <rect x="-200" y="-200" width="400" height="400" fill="{table}"/>
    <random>
      <include part="cloth" transform="translate(-140 170) rotate(-18)"/>
      <include part="cloth" transform="translate(-165 140) rotate(24)"/>
      <include part="cloth" transform="translate(-165 -150) rotate(152)"/>
    </random>
  </background>
</g>
