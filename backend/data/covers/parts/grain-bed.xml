<!-- Grains within a radius of 118. Colour: main. -->
<g>
  <circle r="116" fill="{main -12}"/>
  <scatter of="grain" limit="1" coverage="1" scale="1.35" coat="{main} 85" shadow="none" area="circle 0 0 121"/>
</g>
