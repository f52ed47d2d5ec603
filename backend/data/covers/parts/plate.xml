<!-- Colour: main. -->
<g>
  <circle cx="4" cy="8" r="157" fill="url(#shadow)"/>
  <circle r="146" fill="{main}"/>
  <circle r="124" fill="{main #000000 6}"/>
  <circle cx="1" cy="2" r="121" fill="{main #000000 1.5}"/>
</g>
