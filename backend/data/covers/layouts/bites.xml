<g>
  <include part="table"/>
  <include part="plate" main="{tint +45}"/>
  <include part="sweet-props"/>
  <repeat at="0 -78; 68 -40; 68 38; 0 78; -68 40; -68 -38; 0 0">
    <include part="round-shadow" transform="translate(4 6) scale(0.39)"/>
    <first>
      <include if-has="grain" if-title="rice balls|sticky rice" part="sphere" main="{grain -8}"/>
      <include if-title="pkhali" part="sphere" main="{blend}"/>
      <include if-has="chocolate" if-title="frozen|buckeye|dipped" part="sphere" main="{chocolate +10}"/>
      <include if-title="fritule|loukoumades|puff-puff|fritter|gwaramari|vitumbua|gougeres|pao de queijo|arancini" part="sphere" main="#e2a244"/>
      <include if-has="aromatic vegetable seasoning" part="sphere" main="{blend #d08a35 62}"/>
      <include if-has="dried_fruit" part="sphere" main="{blend batter 35}"/>
      <include part="sphere" main="{batter}"/>
    </first>
    <scatter if-title="rice balls|sticky rice" of="grain" limit="1" count="50" scale="1.2" shadow="none" area="circle 0 0 38"/>
    <scatter if-title="scotch egg" shape="egg-half" colour="#ffffff" count="1" scale="1.3" area="circle 0 0 2"/>
    <scatter if-title="cookie dough|cranberry" of="chocolate | dried_fruit" limit="1" count="7" max-extent="6" area="circle 0 0 32"/>
    <scatter unless-title="scotch egg" of="seed oat nut | herb flakes cocoa" limit="2" count="26" max-extent="5" area="circle 0 0 34"/>
  </repeat>
</g>
