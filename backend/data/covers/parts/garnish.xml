<!-- Savoury toppings within a radius of 95. -->
<g>
  <scatter of="grated" count="34" area="circle 0 0 62"/>
  <scatter of="nut dried_fruit aril" limit="2" count="12" max-extent="10" area="circle 0 0 92"/>
  <scatter of="chilli" limit="1" count="5" area="circle 0 0 82"/>
  <scatter of="herb" limit="2" coverage=".075" scale="1.15" area="circle 0 0 90"/>
  <scatter of="seed" limit="2" count="30" area="circle 0 0 84"/>
  <scatter of="flakes" limit="2" count="26" shadow="none" area="circle 0 0 90"/>
</g>
