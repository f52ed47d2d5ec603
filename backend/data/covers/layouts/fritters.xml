<g>
  <include part="table"/>
  <include part="utensil"/>
  <include part="plate" main="{vessel}"/>
  <include if-title="ragda|chaat|in broth|in tomato sauce|with gravy" part="stew-surface" transform="scale(1.08)"/>
  <first>
    <g if-title="with .*(mash|potato|rice|salad|baked beans)">
      <include part="plate-side"/>
      <repeat at="52 -56; 72 24 40; 8 66 80">
        <include part="fritter" main="{blend #c9803a 62}"/>
      </repeat>
    </g>
    <g>
      <scatter of="leaf" coverage=".6" area="circle 0 0 126"/>
      <repeat at="42 -70 0; -38 -72 20; -80 -4 -10; -42 66 10; 0 -4 0 1.05">
        <include part="fritter" main="{blend #dc9438 62}"/>
      </repeat>
      <include part="fritter" main="{blend #dc9438 62}" transform="translate(82 -2)"/>
      <include part="dipping-sauce" transform="translate(46 72)"/>
    </g>
  </first>
  <scatter of="herb" count="8" area="circle 0 0 112"/>
</g>
