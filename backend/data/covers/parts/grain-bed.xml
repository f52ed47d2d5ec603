<!-- Grains within a radius of 118. Colour: main. -->
<g>
  <circle r="116" fill="{main #b98a45 16 -5}"/>
  <scatter of="grain" limit="1" coverage="1" scale="1.5" coat="{main} 85" shadow="none" area="circle 0 0 121"/>
</g>
