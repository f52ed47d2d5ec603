<g>
  <first>
    <g if-has="fruit">
      <first>
        <scatter if-title="caramelised|roasted|seared" of="fruit" limit="1" coverage="1" scale="1.15" coat="#d98a2a 45" area="ellipse -50 0 54 90"/>
        <scatter of="fruit" limit="1" coverage="1" scale="1.15" area="ellipse -50 0 54 90"/>
      </first>
      <first>
        <scatter if-has="nut dried_fruit chocolate aril" of="nut dried_fruit chocolate aril" limit="2" count="15" scale="1.2" area="circle 38 54 46"/>
        <scatter of="jam yogurt" limit="1" count="1" scale="2" area="circle 40 44 6"/>
      </first>
      <scatter of="fruit" offset="1" limit="2" coverage="1.1" scale="1.1" area="circle 42 -42 54"/>
    </g>
    <g>
      <scatter of="nut dried_fruit chocolate aril snack vegetable pulse protein" limit="3" count="30" scale="1.3" max-extent="16" area="ellipse -34 0 66 92"/>
      <scatter of="jam yogurt" limit="1" count="1" scale="2.2" area="circle 36 0 6"/>
    </g>
  </first>
  <scatter of="seed" limit="2" count="44" area="ellipse 22 4 40 64"/>
  <scatter if-food="cinnamon|mixed-spice" shape="speck" colour="#b06a35" count="60" scale=".8" shadow="none" area="circle 20 0 50"/>
  <scatter of="herb" count="2" area="circle 0 0 22"/>
</g>
