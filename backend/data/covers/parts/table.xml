<!-- The table and cloth. -->
<g>
  <background>
    <rect x="-200" y="-200" width="400" height="400" fill="{table}"/>
    <random>
      <include part="cloth" transform="translate(-140 170) rotate(-18)"/>
      <include part="cloth" transform="translate(-165 140) rotate(24)"/>
      <include part="cloth" transform="translate(-165 -150) rotate(152)"/>
    </random>
  </background>
</g>
