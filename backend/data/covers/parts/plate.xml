<!-- Colour: main. -->
<g>
  <include part="round-shadow" transform="translate(4 8) scale(1.57)"/>
  <circle r="146" fill="{main}"/>
  <circle r="124" fill="{main #000000 6}"/>
  <circle cx="1" cy="2" r="121" fill="{main #000000 1.5}"/>
</g>
