<!-- Small toppings for one item, within a radius of 30. -->
<g>
  <scatter of="nut dried_fruit chocolate fruit" limit="2" count="7" max-extent="8" area="circle 0 0 33"/>
  <scatter of="seed oat grated | herb flakes" limit="2" count="12" max-extent="5" area="circle 0 0 31"/>
</g>
