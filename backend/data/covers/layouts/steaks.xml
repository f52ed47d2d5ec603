<g>
  <include part="table"/>
  <include part="fork"/>
  <include part="plate" main="{vessel}"/>
  <include part="spread" main="{sauce}" transform="translate(42 12) rotate(-76) scale(1.35 1.6)"/>
  <include part="plate-side"/>
  <repeat at="54 -34 40; 32 52 20">
    <first>
      <scatter if-title="^cauliflower" shape="broccoli" colour="#efc87a" accent="#b9772f" count="1" scale="3.2" area="circle 0 0 2"/>
      <row if-has="protein" of="protein" limit="1" shape="slab" line="0 0 0 0" count="1" scale="2.5"/>
      <row shape="slab" colour="#f3d9a0" accent="#c98a3c" line="0 0 0 0" count="1" scale="2.5"/>
    </first>
    <scatter of="herb nut aril flakes" limit="2" count="8" max-extent="8" area="ellipse 0 0 48 26"/>
  </repeat>
</g>
