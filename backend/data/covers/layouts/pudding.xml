<g>
  <include part="table"/>
  <include part="spoon"/>
  <include part="plate" main="#ffffff" transform="scale(.97)"/>
  <include part="round-shadow" transform="translate(6 10) scale(1.2)"/>
  <circle r="108" fill="{glaze}"/>
  <circle r="107" stroke="{glaze}" stroke-width="9" stroke-dasharray=".1 11.9"/>
  <first>
    <g if-title="khoshaf|oshav">
      <include part="liquid" main="#d08a35" transform="scale(.8)"/>
      <scatter of="dried_fruit fruit" coverage=".8" scale="2" max-extent="18" area="circle 0 0 90"/>
    </g>
    <include if-title="mousse|fool|gajar|grutze|jelly|kissel|kisiel|compote|whip|mango|cream" part="liquid" main="{blend}" transform="scale(.8)"/>
    <include if-has="fruit" unless-has="milk cream yogurt flour oat" part="liquid" main="{blend}" transform="scale(.8)"/>
    <include if-title="flan|creme caramel|brulee|catalana|toffee" part="liquid" main="#cf8228" transform="scale(.8)"/>
    <g>
      <include part="liquid" main="{batter}" transform="scale(.8)"/>
      <scatter of="grain oat bread" coverage=".4" coat="{batter} 45" shadow="none" area="circle 0 0 90"/>
    </g>
  </first>
  <path d="M-62 20C-74 -40 -10 -80 40 -54M66 -14C74 40 14 80 -34 56" stroke="#fff" stroke-opacity=".22" stroke-width="6"/>
  <path unless-has="fruit grain oat" d="M2 4C16 -6 0 -24 -16 -14C-38 2 -20 36 8 34C44 30 52 -14 28 -38C4 -60 -44 -54 -60 -18" stroke="#8a5a1c" stroke-opacity=".14" stroke-width="7"/>
  <g if-title="baked rice|brulee|catalana">
    <circle r="80" fill="#e9b35e"/>
    <scatter if-title="baked|brulee|catalana" shape="spot" colour="#b9691f" count="16" scale="2.2" shadow="none" area="circle 0 0 80"/>
  </g>
  <path if-title="caramel|maple|honey|syrup" d="M-50 -34Q30 -70 -10 -28T20 -8T14 24T44 38" stroke="{syrup}" stroke-width="6"/>
  <scatter if-food="chia" shape="dot" colour="#5b534c" count="200" shadow="none" area="circle 0 0 90"/>
  <scatter of="fruit | jam pulse" limit="3" coverage=".75" scale="1.1" area="circle 8 4 54"/>
  <scatter of="nut chocolate dried_fruit seed aril" limit="3" count="16" area="circle 0 0 62"/>
  <scatter of="cocoa spice" shape="speck" count="40" scale=".8" shadow="none" area="circle 0 0 56"/>
  <include if-title="cocotte" part="fried-egg"/>
  <scatter if-title="hiyayakko|pumpkin|sweet potato|sweetcorn" of="protein vegetable" coverage=".7" scale="1.3" area="circle 0 0 66"/>
  <scatter unless-has="fruit" if-title="lime|lemon" of="citrus" shape="citrus-slice" limit="1" count="1" scale="1.6" area="circle 0 0 6"/>
  <scatter of="herb" count="2" area="circle 0 0 22"/>
</g>
