<g>
  <include part="table"/>
  <include part="spoon"/>
  <include part="bowl"/>
  <first>
    <include if-has="grain" part="grain-bed" main="{grain}"/>
    <g if-has="noodle">
      <circle r="116" fill="{noodle -18}"/>
      <include part="noodle-nest" main="{noodle}"/>
    </g>
    <include if-has="mash" part="liquid" main="{mash}"/>
    <g>
      <circle r="118" fill="#f6e7c4"/>
      <scatter of="leaf" limit="1" coverage=".5" area="circle 0 0 120"/>
    </g>
  </first>
  <first>
    <include if-has="puree" part="spread" main="{puree}" transform="translate(0 -44) scale(1.1 1.3)"/>
    <include if-title="^hummus" part="spread" main="{paste}" transform="scale(1.4 2.3)"/>
    <include if-title="gravy|green sauce|loco moco" part="spread" main="{sauce}" transform="scale(1.25 1.9)"/>
    <g if-title="yogurt|fatteh|ali nazik" unless-has="grain">
      <include part="liquid" main="#f8eed6"/>
      <path d="M-70 30C-90 -60 30 -110 74 -36C104 30 30 100 -34 72" stroke="#e2702a" stroke-width="8"/>
    </g>
  </first>
  <first>
    <scatter if-has="fried_egg" unless-has="vegetable leaf" of="fruit pulse protein" coverage="1" scale="1.15" area="ellipse 0 66 80 42"/>
    <clusters of="vegetable leaf fruit pulse protein cheese dal accompaniment | piece" radius="116" coverage="1.35"/>
  </first>
  <scatter unless-has="fried_egg" of="citrus" limit="1" count="1" area="circle 0 0 6"/>
  <include part="garnish" transform="scale(.9)"/>
  <include part="fried-egg"/>
</g>
