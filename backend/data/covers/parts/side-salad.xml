<!-- Within a radius of 50. -->
<g>
  <scatter of="leaf" limit="2" coverage="1.3" max-extent="24" area="circle 0 0 52"/>
  <scatter of="vegetable fruit" limit="3" coverage=".7" max-extent="18" area="circle 0 0 46"/>
</g>
